import type { Unsubscribe } from '../../services/subscription';
import type { AppThunk } from '../types';

export function watchAppSearch(): AppThunk<Unsubscribe> {
  return () => () => {};
}
