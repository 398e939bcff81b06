import type { PermissionId } from '../../src/services/permissions';
import { ServiceError } from '../../src/services/service-error';
import type { Subscribe } from '../../src/services/subscription';
import { createEmitter } from './emitter';
import {
  createEmptyState,
  type FakePhoneChanges,
  type FakePhoneState,
} from './state';

/** The state that the fake services share. */
export interface PhoneStore {
  /** One object for the phone's lifetime; `update` replaces its values. */
  state: FakePhoneState;
  /** Merges `changes` and fires the subscriptions of the keys that it names. */
  update(changes: FakePhoneChanges): void;
  subscribe: Subscribe<FakePhoneChanges>;
}

export function createPhoneStore(initial: FakePhoneChanges): PhoneStore {
  const state = createEmptyState();
  const { subscribe, emit } = createEmitter<FakePhoneChanges>();

  function update(changes: FakePhoneChanges): void {
    Object.assign(state, changes, {
      permissions: { ...state.permissions, ...changes.permissions },
      // The services hold this object, so it keeps its identity.
      deviceInfo: Object.assign(state.deviceInfo, changes.deviceInfo),
    });
    emit(changes);
  }

  update(initial);
  return { state, update, subscribe };
}

/** Returns a subscription that receives each new value of `key`. */
export function watchKey<Key extends keyof FakePhoneState>(
  store: PhoneStore,
  key: Key,
): Subscribe<FakePhoneState[Key]> {
  return listener =>
    store.subscribe(changes => {
      if (key in changes) {
        listener(store.state[key]);
      }
    });
}

/** Returns a subscription that fires, without a value, when `key` changes. */
export function watchChanges(
  store: PhoneStore,
  key: keyof FakePhoneState,
): Subscribe {
  return listener => watchKey(store, key)(() => listener());
}

export function assertPermission(
  state: FakePhoneState,
  id: PermissionId,
): void {
  if (state.permissions[id] !== 'granted') {
    throw new ServiceError(
      'permission_denied',
      `permission ${id} is ${state.permissions[id]}`,
    );
  }
}
