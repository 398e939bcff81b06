import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Shortcut } from '../../model/shortcut';
import type { SourceId } from '../../model/source';
import type { AppUsage, InstalledApp } from '../../services/apps';
import type {
  PermissionId,
  PermissionStatus,
} from '../../services/permissions';
import type { MainActivities } from '../../sources/source';

/** `loading` lasts until the first result; a reload keeps the previous status. */
export type SourceStatus =
  'loading' | 'ready' | 'truncated' | 'needs_permission' | 'failed';

export interface SourceState {
  status: SourceStatus;
  shortcuts: readonly Shortcut[];
  /** The running load. Any other load is superseded. */
  loadId: string | null;
  /** Whether the device reported a change after the last load started. */
  isStale: boolean;
}

export interface LoadResult {
  status: SourceStatus;
  /** Absent when the source keeps the shortcuts that it has. */
  shortcuts?: readonly Shortcut[];
  /** Absent when the installed apps are unchanged. */
  apps?: readonly InstalledApp[];
  /** Absent when they are unchanged. */
  mainActivities?: MainActivities;
}

interface CatalogState {
  sources: Partial<Record<SourceId, SourceState>>;
  apps: readonly InstalledApp[];
  appUsage: readonly AppUsage[];
  permissions: Partial<Record<PermissionId, PermissionStatus>>;
}

export const INITIAL_SOURCE_STATE: SourceState = {
  status: 'loading',
  shortcuts: [],
  loadId: null,
  isStale: true,
};

const initialState: CatalogState = {
  sources: {},
  apps: [],
  appUsage: [],
  permissions: {},
};

function updateSource(
  state: CatalogState,
  id: SourceId,
  changes: Partial<SourceState>,
): void {
  state.sources[id] ??= { ...INITIAL_SOURCE_STATE };
  Object.assign(state.sources[id], changes);
}

/** What Keyhop reads from the device. None of it is stored. */
export const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {
    sourceChanged(state, { payload: id }: PayloadAction<SourceId>) {
      updateSource(state, id, { isStale: true });
    },
    loadStarted(
      state,
      { payload }: PayloadAction<{ id: SourceId; loadId: string }>,
    ) {
      updateSource(state, payload.id, {
        loadId: payload.loadId,
        isStale: false,
      });
    },
    loadFinished(
      state,
      { payload }: PayloadAction<LoadResult & { id: SourceId }>,
    ) {
      const { id, status, shortcuts, apps } = payload;
      updateSource(state, id, { status, loadId: null });
      // Immer does not walk a frozen array.
      if (shortcuts) {
        updateSource(state, id, { shortcuts: Object.freeze(shortcuts) });
      }
      if (apps) {
        state.apps = [...apps];
      }
    },
    appUsageRead(state, { payload }: PayloadAction<AppUsage[]>) {
      state.appUsage = payload;
    },
    permissionRead(
      state,
      {
        payload,
      }: PayloadAction<{ id: PermissionId; status: PermissionStatus }>,
    ) {
      state.permissions[payload.id] = payload.status;
    },
  },
});

export const {
  sourceChanged,
  loadStarted,
  loadFinished,
  appUsageRead,
  permissionRead,
} = catalogSlice.actions;
