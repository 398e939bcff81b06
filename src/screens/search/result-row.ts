import type { RowButton } from '../../components/RowButtons';
import type {
  Highlights,
  ShortcutAppearance,
} from '../../components/ShortcutSummary';
import type { Shortcut, ShortcutAction } from '../../model/shortcut';
import type { Target } from '../../model/target';

/** One row of the search screen, with what pressing it does. */
export interface ResultRow {
  shortcut: ShortcutAppearance;
  highlights?: Highlights;
  buttons?: readonly RowButton[];
  onPress: () => void;
  onLongPress?: () => void;
}

export interface ShortcutSelection {
  shortcut: Shortcut;
  /** The text that found the shortcut, for the ranking to learn. */
  query: string;
}

export function createButtons(
  actions: readonly ShortcutAction[] | undefined,
  openTarget: (target: Target) => void,
): RowButton[] {
  return (actions ?? []).map(({ label, glyph, target }) => ({
    label,
    glyph,
    onPress: () => openTarget(target),
  }));
}
