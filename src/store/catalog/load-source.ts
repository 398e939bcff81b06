import { nanoid } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import type { Shortcut } from '../../model/shortcut';
import { runInSlices, type SlicedTask } from '../../search';
import { getErrorCode } from '../../services/service-error';
import type { Source, SourceContext } from '../../sources/source';
import { SOURCES } from '../../sources/source-list';
import { yieldToEventLoop } from '../../sources/yield-to-event-loop';
import type { AppThunk } from '../types';
import {
  selectDeviceShortcuts,
  selectInstalledApps,
  selectMainActivities,
  selectSourceState,
} from './catalog-selectors';
import { loadFinished, type LoadResult, loadStarted } from './catalog-slice';
import { updateChangedIds } from './changed-ids';

const PERMISSION_MISSING: LoadResult = {
  status: 'needs_permission',
  shortcuts: [],
};

/** Never rejects. A source that fails keeps the shortcuts that it had. */
async function readSource(
  source: Source,
  context: SourceContext,
): Promise<LoadResult> {
  const { permission } = source;
  const { permissions } = context.services;
  try {
    if (permission && (await permissions.getStatus(permission)) !== 'granted') {
      return PERMISSION_MISSING;
    }
    const { isTruncated, ...content } = await source.load(context);
    return { ...content, status: isTruncated ? 'truncated' : 'ready' };
  } catch (error) {
    return permission && getErrorCode(error) === 'permission_denied'
      ? PERMISSION_MISSING
      : { status: 'failed' };
  }
}

/** A new array would re-index its source, so an equal one is not stored. */
function omitUnchanged<Value>(next: Value, current: Value): Value | undefined {
  return isEqual(next, current) ? undefined : next;
}

/** As `omitUnchanged`. Comparing 50,000 files at once would delay a keystroke. */
function* omitUnchangedInSlices(
  next: readonly Shortcut[] | undefined,
  current: readonly Shortcut[],
): SlicedTask<readonly Shortcut[] | undefined> {
  if (next?.length !== current.length) {
    return next;
  }
  for (const [index, shortcut] of next.entries()) {
    if (!isEqual(shortcut, current[index])) {
      return next;
    }
    yield;
  }
  return undefined;
}

/** Reads `source` now, and supersedes a load of it that is still running. */
export function loadSource(source: Source): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { id } = source;
    const loadId = nanoid();
    const isSuperseded = (): boolean =>
      selectSourceState(getState(), id).loadId !== loadId;

    dispatch(loadStarted({ id, loadId }));
    const { status, shortcuts, apps, mainActivities } = await readSource(
      source,
      {
        services,
        apps: selectInstalledApps(getState()),
        mainActivities: selectMainActivities(getState()),
        isSuperseded,
      },
    );
    const changedShortcuts = await runInSlices(
      omitUnchangedInSlices(shortcuts, selectDeviceShortcuts(getState(), id)),
      yieldToEventLoop,
      isSuperseded,
    );
    if (isSuperseded()) {
      return;
    }
    const state = getState();
    dispatch(
      loadFinished({
        id,
        status,
        shortcuts: changedShortcuts,
        apps: omitUnchanged(apps, selectInstalledApps(state)),
        mainActivities: omitUnchanged(
          mainActivities,
          selectMainActivities(state),
        ),
      }),
    );
    if (id === 'app') {
      SOURCES.filter(({ dependsOnApps }) => dependsOnApps).forEach(dependent =>
        dispatch(loadSource(dependent)),
      );
    }
    await dispatch(updateChangedIds(source));
  };
}
