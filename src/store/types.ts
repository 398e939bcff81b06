import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Shortcut } from '../model/shortcut';
import type { SearchIndex } from '../search';
import type { Services } from '../services';
import type { RootState } from './root-reducer';

export type { RootState };

/** What thunks get as their third argument, and components from `useEnvironment`. */
export interface Environment {
  services: Services;
  searchIndex: SearchIndex<Shortcut>;
  /**
   * Resolves to true once every change so far is on disk. Changes are saved
   * without it; call it to wait, or to learn that the write failed or timed out.
   */
  saveState(): Promise<boolean>;
  /** Loads each slice whose read failed, in place of what it holds in memory. */
  retryReads(): Promise<void>;
}

export type AppDispatch = ThunkDispatch<RootState, Environment, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Environment,
  UnknownAction
>;
