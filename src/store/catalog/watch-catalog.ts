import type { Unsubscribe } from '../../services/subscription';
import type { AppThunk } from '../types';

export function watchCatalog(): AppThunk<Unsubscribe> {
  return () => () => {};
}
