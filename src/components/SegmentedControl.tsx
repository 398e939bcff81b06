import React from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A labelled choice among a few short options, as a row of a card. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): React.JSX.Element {
  return (
    <View className="gap-2 px-3.5 py-3">
      <AppText variant="title">{label}</AppText>
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row rounded-control bg-control"
      >
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              className="min-h-12 flex-1 rounded-control p-1"
            >
              <View
                className={`grow items-center justify-center rounded-control px-1 ${isSelected ? 'bg-primary' : 'bg-transparent'}`}
              >
                <AppText
                  variant="label"
                  color={isSelected ? 'onPrimary' : 'foreground'}
                  className="text-center"
                >
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
