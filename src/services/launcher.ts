import type { Intent } from '../model/intent';
import type { AppTarget } from '../model/target';

/** Starts other apps. Each method rejects with a `ServiceErrorCode`. */
export interface Launcher {
  startApp(target: AppTarget): Promise<void>;
  /** Never resolves to Keyhop itself, and refuses unsafe intents. */
  startIntent(intent: Intent): Promise<void>;
  /** Whether `startIntent` would find an activity that it may start. */
  canStartIntent(intent: Intent): Promise<boolean>;
  /** Calls at once with the phone permission, and else opens the dialler. */
  placeCall(phoneNumber: string): Promise<void>;
  openFile(uri: string, mimeType: string): Promise<void>;
}

export interface AutomationTask {
  name: string;
  projectName: string | null;
}

/** Rejects with `no_handler`, `permission_denied` or `external_access_off`. */
export interface Tasker {
  listTasks(): Promise<AutomationTask[]>;
  runTask(name: string): Promise<void>;
}
