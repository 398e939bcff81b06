import type { Subscribe } from './subscription';

export interface SavedCrash {
  /** Exception types and frames only; messages can hold names and numbers. */
  stackTrace: string;
  /** The version that crashed, which an update may since have replaced. */
  appVersion: string;
}

/** Crashes saved on the device until the next start. */
export interface CrashLog {
  /** Stored natively, so that it covers JVM crashes. False deletes saved ones. */
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Writes synchronously, because the process may end next. No-op while disabled. */
  saveCrash(stackTrace: string): void;
  /** Returns the saved crashes and deletes them. */
  takeCrashes(): Promise<SavedCrash[]>;
  /** Fires with each uncaught JavaScript error, before React Native does. */
  subscribeToUncaughtErrors: Subscribe<unknown>;
}
