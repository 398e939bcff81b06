import React from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export type ChipRowHandle = React.ComponentRef<typeof ScrollView>;

interface ChipRowProps {
  ref?: React.Ref<ChipRowHandle>;
  children: React.ReactNode;
}

/** A row of chips that scrolls sideways from one edge of the screen to the other. */
export function ChipRow({ ref, children }: ChipRowProps): React.JSX.Element {
  return (
    <View>
      <ScrollView
        ref={ref}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="min-h-12 items-center gap-2 px-3"
      >
        {children}
      </ScrollView>
    </View>
  );
}

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function ChoiceChip({
  label,
  isSelected,
  onSelect,
}: ChoiceChipProps): React.JSX.Element {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      className="min-h-12 min-w-12 justify-center rounded-pill"
    >
      <View
        className={`min-h-9 items-center justify-center rounded-pill px-3.5 ${isSelected ? 'bg-primary' : 'bg-card'}`}
      >
        <AppText
          variant="label"
          color={isSelected ? 'onPrimary' : 'foreground'}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
