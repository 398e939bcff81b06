import { createSlice } from '@reduxjs/toolkit';
import type { Shortcut } from '../../model/shortcut';
import type { SourceId } from '../../model/source';
import type { AppUsage, InstalledApp } from '../../services/apps';
import type {
  PermissionId,
  PermissionStatus,
} from '../../services/permissions';

interface CatalogState {
  sources: Partial<Record<SourceId, { shortcuts: readonly Shortcut[] }>>;
  apps: readonly InstalledApp[];
  appUsage: readonly AppUsage[];
  permissions: Partial<Record<PermissionId, PermissionStatus>>;
}

const initialState: CatalogState = {
  sources: {},
  apps: [],
  appUsage: [],
  permissions: {},
};

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {},
});
