import type { GlyphIcon } from '../model/icon';
import type { Settings } from '../model/settings';
import type { ShortcutAction } from '../model/shortcut';
import type { Target } from '../model/target';

export type AnswerKind = keyof Settings['answers'];

export type DecimalSeparator = '.' | ',';

interface AnswerAppearance {
  title: string;
  subtitle?: string;
  icon: GlyphIcon;
}

/** A result that comes from the typed text alone: a value to copy, or a target to open. */
export type Answer = AnswerAppearance &
  (
    | { type: 'value'; value: string }
    | { type: 'target'; target: Target; buttons?: ShortcutAction[] }
  );

/** Returns undefined unless the trimmed `text` is of the parser's kind. */
export type AnswerParser = (
  text: string,
  decimalSeparator: DecimalSeparator,
) => Answer | undefined;
