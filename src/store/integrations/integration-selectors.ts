import type { Shortcut } from '../../model/shortcut';
import type { RootState } from '../types';

const NO_SHORTCUTS: readonly Shortcut[] = [];
export function selectIntegrationShortcuts(
  _state: RootState,
): readonly Shortcut[] {
  return NO_SHORTCUTS;
}
