import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import React, { createContext, memo, useContext } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useTheme } from '../theme/ThemeProvider';
import { LineIcon } from './LineIcon';
import { type RowButton, RowButtons } from './RowButtons';
import { ShortcutSummary, type ShortcutSummaryProps } from './ShortcutSummary';
import { Touchable } from './Touchable';
import { useIsNarrow } from './useIsNarrow';

interface RowContent {
  summary: React.ReactNode;
  buttons: readonly RowButton[];
}

/** Hands the content past the frame, which then does not render when a list reuses the row. */
const RowContentContext = createContext<RowContent>({
  summary: null,
  buttons: [],
});

function ContextRowSummary(): React.ReactNode {
  return useContext(RowContentContext).summary;
}

function ContextRowButtons(): React.JSX.Element {
  return <RowButtons buttons={useContext(RowContentContext).buttons} />;
}

interface RowFrameProps {
  /** Tints the row that Enter opens. */
  isEnterTarget?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

const RowFrame = memo(function RowFrameContent({
  isEnterTarget,
  ...pressHandlers
}: RowFrameProps): React.JSX.Element {
  return (
    <View
      testID={isEnterTarget ? 'enter-target' : undefined}
      // A tap that just misses a button would close the overlay as a tap outside.
      onStartShouldSetResponder={() => true}
      className={`flex-row items-center ${isEnterTarget ? 'bg-primary-soft' : 'bg-card'}`}
    >
      <Touchable
        {...pressHandlers}
        className="min-h-row flex-1 flex-row items-center gap-3 px-3.5 py-row"
      >
        <ContextRowSummary />
      </Touchable>
      <ContextRowButtons />
    </View>
  );
});

interface ShortcutRowProps extends ShortcutSummaryProps, RowFrameProps {
  buttons?: readonly RowButton[];
  /** Marks after the text, such as a pin or a chevron. Not controls. */
  trailing?: React.ReactNode;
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
  const summary = (
    <>
      <ShortcutSummary {...summaryProps} isOnTint={isEnterTarget} />
      {trailing}
      {isEnterTarget && shownButtons.length === 0 && (
        <LineIcon icon={CornerDownLeft} size={18} color={colors.primary} />
      )}
    </>
  );
  const handlePress = useLatestCallback(onPress);
  const handleLongPress = useLatestCallback(() => onLongPress?.());

  return (
    <RowContentContext value={{ summary, buttons: shownButtons }}>
      <RowFrame
        isEnterTarget={isEnterTarget}
        onPress={handlePress}
        onLongPress={onLongPress && handleLongPress}
      />
    </RowContentContext>
  );
}
