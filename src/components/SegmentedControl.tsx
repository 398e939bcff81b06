import React from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useIsNarrow } from './useIsNarrow';

interface SegmentedControlProps<Value extends string> {
  label: string;
  /** Styles `label` like that of a `TextField`. */
  isFormField?: boolean;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A labelled choice among a few short options, as a row of a card. */
export function SegmentedControl<Value extends string>({
  label,
  isFormField = false,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): React.JSX.Element {
  // Equal widths would leave the longest option no padding on a narrow screen.
  const widthClass = useIsNarrow() ? 'min-w-12 shrink grow' : 'flex-1';
  return (
    <View className="gap-2 px-3.5 py-3">
      <AppText
        variant={isFormField ? 'caption' : 'title'}
        color={isFormField ? 'muted' : 'foreground'}
      >
        {label}
      </AppText>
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
              className={`min-h-12 rounded-control p-1 ${widthClass}`}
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
