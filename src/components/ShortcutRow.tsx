import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import React from 'react';
import { View } from 'react-native';
import type { GlyphName } from '../model/icon';
import { useTheme } from '../theme/ThemeProvider';
import { GLYPHS } from './glyphs';
import { IconButton } from './IconButton';
import { ShortcutSummary, type ShortcutSummaryProps } from './ShortcutSummary';
import { Touchable } from './Touchable';
import { useIsNarrow } from './useIsNarrow';

export interface RowButton {
  label: string;
  glyph: GlyphName;
  onPress: () => void;
}

interface ShortcutRowProps extends ShortcutSummaryProps {
  /** Tints the row that Enter opens. */
  isEnterTarget?: boolean;
  buttons?: readonly RowButton[];
  /** Marks after the text, such as a pin or a chevron. Not controls. */
  trailing?: React.ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
}

export function ShortcutRow({
  isEnterTarget = false,
  buttons = [],
  trailing,
  onPress,
  onLongPress,
  ...summaryProps
}: ShortcutRowProps): React.JSX.Element {
  const { colors, showActionButtons } = useTheme();
  const maxButtonCount = useIsNarrow() ? 2 : 3;
  const shownButtons = showActionButtons
    ? buttons.slice(0, maxButtonCount)
    : [];
  const hasButtons = shownButtons.length > 0;

  return (
    <View
      testID={isEnterTarget ? 'enter-target' : undefined}
      // A tap that just misses a button would close the overlay as a tap outside.
      onStartShouldSetResponder={() => true}
      className={`flex-row items-center ${isEnterTarget ? 'bg-primary-soft' : 'bg-card'} ${hasButtons ? 'pr-2' : ''}`}
    >
      <Touchable
        onPress={onPress}
        onLongPress={onLongPress}
        className={`min-h-row flex-1 flex-row items-center gap-3 py-1.5 pl-3.5 ${hasButtons ? 'pr-1' : 'pr-3.5'}`}
      >
        <ShortcutSummary {...summaryProps} />
        {trailing}
        {isEnterTarget && !hasButtons && (
          <CornerDownLeft size={18} color={colors.primary} />
        )}
      </Touchable>
      {shownButtons.map((button, index) => (
        <IconButton
          key={index}
          variant="tonal"
          icon={GLYPHS[button.glyph]}
          label={button.label}
          onPress={button.onPress}
        />
      ))}
    </View>
  );
}
