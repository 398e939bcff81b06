import type { RowButton } from '../../components/ShortcutRow';
import type {
  Highlights,
  ShortcutAppearance,
} from '../../components/ShortcutSummary';

/** One row of the search screen, with what pressing it does. */
export interface ResultRow {
  shortcut: ShortcutAppearance;
  highlights?: Highlights;
  buttons?: readonly RowButton[];
  onPress: () => void;
  onLongPress?: () => void;
}
