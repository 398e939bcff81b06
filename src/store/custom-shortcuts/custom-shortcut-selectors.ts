import type { Shortcut } from '../../model/shortcut';
import type { RootState } from '../types';

const NO_SHORTCUTS: readonly Shortcut[] = [];
export function selectCustomShortcuts(_state: RootState): readonly Shortcut[] {
  return NO_SHORTCUTS;
}
export function selectWidgetShortcuts(_state: RootState): readonly Shortcut[] {
  return NO_SHORTCUTS;
}
