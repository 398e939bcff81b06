import React, { useState } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { AppText } from './AppText';

const THUMB_SIZE = 22;

interface SliderProps {
  label: string;
  /** The value as the user reads it, such as "100%". */
  valueText: string;
  /** Whole numbers, as are `range` and `step`: Android's accessibility API has no fractions. */
  value: number;
  range: { min: number; max: number };
  step?: number;
  onChange: (value: number) => void;
}

/** A labelled slider, as a row of a card. */
export function Slider({
  label,
  valueText,
  value,
  range: { min, max },
  step = 1,
  onChange,
}: SliderProps): React.JSX.Element {
  const [width, setWidth] = useState(0);
  const travel = Math.max(width - THUMB_SIZE, 1);
  const thumbOffset = ((value - min) / (max - min)) * travel;

  function changeValue(rawValue: number): void {
    const steppedValue = min + Math.round((rawValue - min) / step) * step;
    const nextValue = Math.min(Math.max(steppedValue, min), max);
    if (nextValue !== value) {
      onChange(nextValue);
    }
  }

  function handlePointer({ x }: { x: number }): void {
    changeValue(min + ((x - THUMB_SIZE / 2) / travel) * (max - min));
  }

  const gesture = useCompetingGestures(
    usePanGesture({
      runOnJS: true,
      activeOffsetX: [-4, 4],
      onUpdate: handlePointer,
    }),
    useTapGesture({ runOnJS: true, onActivate: handlePointer }),
  );

  return (
    <View className="px-3.5 pt-3">
      <View className="flex-row items-center justify-between gap-3">
        <AppText variant="title" className="shrink">
          {label}
        </AppText>
        <AppText variant="caption" color="muted">
          {valueText}
        </AppText>
      </View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={valueText}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            changeValue(
              value + (nativeEvent.actionName === 'increment' ? step : -step),
            )
          }
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          className="h-12 justify-center"
        >
          <View className="h-1.5 overflow-hidden rounded-full bg-control">
            <View
              className="h-1.5 bg-primary"
              style={{ width: thumbOffset + THUMB_SIZE / 2 }}
            />
          </View>
          <View
            className="absolute rounded-full bg-primary"
            style={{ left: thumbOffset, width: THUMB_SIZE, height: THUMB_SIZE }}
          />
        </View>
      </GestureDetector>
    </View>
  );
}
