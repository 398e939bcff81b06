import type { Shortcut } from '../model/shortcut';
import type { SourceId } from '../model/source';
import type { Services } from '../services';
import type { InstalledApp } from '../services/apps';
import type { PermissionId } from '../services/permissions';
import type { Unsubscribe } from '../services/subscription';

/** The class name of the launcher activity that each package's id stands for. */
export type MainActivities = Readonly<Record<string, string>>;

interface DeviceContext {
  services: Services;
  /** What the app source last listed; see `Source.dependsOnApps`. */
  apps: readonly InstalledApp[];
  /** What the app source last found, in this process or an earlier one. */
  mainActivities: MainActivities;
}

export interface SourceContext extends DeviceContext {
  /** Whether a newer load has started, so that this one's result is discarded. */
  isSuperseded(): boolean;
}

interface SourceContent {
  /** Each id appears once. */
  shortcuts: readonly Shortcut[];
  /** Whether the device has more items than the source lists. */
  isTruncated?: boolean;
  /** Set by the app source alone. */
  apps?: readonly InstalledApp[];
  /** Set by the app source alone. */
  mainActivities?: MainActivities;
}

/** Turns one kind of device data, or one bundled set, into shortcuts. */
export interface Source {
  id: SourceId;
  /** Without it, the source is empty and `load` is not called. */
  permission?: PermissionId;
  /** Loads after each load of the app source. */
  dependsOnApps?: boolean;
  load(context: SourceContext): Promise<SourceContent>;
  /** For a source whose ids can change: what `id` has become, unless its item is gone. */
  findCurrentId?(
    context: DeviceContext,
    id: string,
  ): Promise<string | undefined>;
  /** Calls `listener` when `load` may give a different result. */
  subscribe?(services: Services, listener: () => void): Unsubscribe;
  /** How long changes must pause before a reload, where the default is too short. */
  debounceMs?: number;
}
