import { createBackend } from '../../../src/api/create-backend';
import {
  createFakePhone,
  type FakePhone,
  type FakePhoneChanges,
  type FakePhoneState,
} from '../../../test/fakes';
import { createSamplePhone } from '../sample/sample-phone';
import { browserDocuments } from './browser-documents';
import { popupAuthorizer } from './popup-authorizer';
import { openSavedState, type SavedState } from './saved-state';
import { parseUrlParameters } from './url-parameters';

/** The state that outlives a reload, as it outlives the app's process on a phone. */
const SAVED_KEYS: (keyof FakePhoneState)[] = [
  'apps',
  'billingOutcome',
  'conversations',
  'deviceInfo',
  'isCrashLogEnabled',
  'isOnline',
  'isPurchased',
  'permissions',
  'savedCrashes',
  'secrets',
  'storage',
  'wallpaperColor',
];

export interface PreviewPhone extends FakePhone {
  /** Resolves once every change so far would survive a reload. */
  flush(): Promise<void>;
  /** Deletes the saved state, so that the next load is a first start. */
  reset(): Promise<void>;
}

declare global {
  interface Window {
    phone?: PreviewPhone;
    /** State for the first start, which a test defines before the page loads. */
    initialPhoneState?: FakePhoneChanges;
  }
}

/** The sample phone with a running clock, saved state and the real server. */
export async function createPreviewPhone(
  search: URLSearchParams,
): Promise<PreviewPhone> {
  const startedAt = Date.now();
  const savedState = await openSavedState();
  const { clockOffsetMs, ...savedChanges } = await savedState.load();

  const phone = createFakePhone(createSamplePhone(startedAt));
  const { state, services } = phone;
  phone.update(window.initialPhoneState ?? {});
  phone.update(savedChanges);
  phone.update(parseUrlParameters(search));
  if (clockOffsetMs !== undefined) {
    phone.update({ now: startedAt + clockOffsetMs });
  }

  phone.subscribe(changes => {
    const keys = SAVED_KEYS.filter(key => key in changes);
    const values: SavedState = {
      ...Object.fromEntries(keys.map(key => [key, state[key]])),
      ...('now' in changes && { clockOffsetMs: state.now - startedAt }),
    };
    if (Object.keys(values).length > 0) {
      void savedState.save(values);
    }
  });

  Object.assign(phone.backend.handlers, createBackend(location.origin));
  Object.assign(phone.authorizer.handlers, popupAuthorizer);
  services.documents = browserDocuments;
  services.clock = { now: () => state.now + Date.now() - startedAt };
  window.addEventListener('error', ({ error }) => {
    // The browser also raises notices without an error, such as ResizeObserver's.
    if (error) {
      phone.emitUncaughtError(error);
    }
  });

  return {
    ...phone,
    flush: () => savedState.save({}),
    reset: savedState.clear,
  };
}
