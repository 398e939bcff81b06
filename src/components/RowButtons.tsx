import React, { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { GlyphName } from '../model/icon';
import { IconButton } from './IconButton';

export interface RowButton {
  label: string;
  glyph: GlyphName;
  onPress: () => void;
}

interface IndexedButtonProps extends Omit<RowButton, 'onPress'> {
  index: number;
  onPress: (index: number) => void;
}

const IndexedButton = memo(function IndexedButtonContent({
  index,
  label,
  glyph,
  onPress,
}: IndexedButtonProps): React.JSX.Element {
  return (
    <IconButton
      variant="tonal"
      icon={glyph}
      label={label}
      onPress={() => onPress(index)}
    />
  );
});

interface RowButtonsProps {
  buttons: readonly RowButton[];
}

/**
 * Buttons cost more than the rest of a reused row. So a button whose glyph stays gets its new
 * action at once and its new label after the paint, and any other button follows the paint.
 */
export function RowButtons({ buttons }: RowButtonsProps): React.ReactNode {
  const deferredButtons = useDeferredValue(buttons);
  const handlePress = useLatestCallback((index: number) =>
    buttons[index].onPress(),
  );
  const elements = deferredButtons.flatMap(({ label, glyph }, index) =>
    glyph === buttons[index]?.glyph ? (
      <IndexedButton
        key={index}
        index={index}
        label={label}
        glyph={glyph}
        onPress={handlePress}
      />
    ) : (
      []
    ),
  );
  return (
    elements.length > 0 && (
      <View className="-ml-2.5 mr-2 flex-row">{elements}</View>
    )
  );
}
