import GripVertical from 'lucide-react-native/icons/grip-vertical';
import React from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { t } from '../i18n';
import { IconButton } from './IconButton';

export interface Drag {
  fromIndex: number;
  toIndex: number;
  offset: number;
}

/** The index at which the row from `fromIndex` lands when moved by `offset` dp. */
export function findDropIndex(
  rowHeights: number[],
  fromIndex: number,
  offset: number,
): number {
  'worklet';
  const direction = offset < 0 ? -1 : 1;
  let distance = Math.abs(offset);
  let index = fromIndex;
  while (distance > (rowHeights[index + direction] ?? Infinity) / 2) {
    index += direction;
    distance -= rowHeights[index];
  }
  return index;
}

interface ReorderRowProps {
  index: number;
  name: string;
  drag: SharedValue<Drag | null>;
  rowHeights: number[];
  onMeasure: (height: number) => void;
  onDrop: (toIndex: number) => void;
  onHandlePress: () => void;
  children: React.ReactNode;
}

export function ReorderRow({
  index,
  name,
  drag,
  rowHeights,
  onMeasure,
  onDrop,
  onHandlePress,
  children,
}: ReorderRowProps): React.JSX.Element {
  const gesture = usePanGesture({
    activeOffsetY: [-4, 4],
    onUpdate: ({ translationY }) => {
      'worklet';
      const toIndex = findDropIndex(rowHeights, index, translationY);
      drag.set({ fromIndex: index, toIndex, offset: translationY });
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onDrop, drag.get()?.toIndex ?? index);
    },
  });

  const style = useAnimatedStyle(() => {
    const current = drag.get();
    if (!current) {
      return { zIndex: 0, transform: [{ translateY: 0 }] };
    }
    const { fromIndex, toIndex, offset } = current;
    if (index === fromIndex) {
      return { zIndex: 1, transform: [{ translateY: offset }] };
    }
    const isDisplaced =
      index >= Math.min(fromIndex, toIndex) &&
      index <= Math.max(fromIndex, toIndex);
    const shift = Math.sign(fromIndex - index) * rowHeights[fromIndex];
    const translateY = withTiming(isDisplaced ? shift : 0, { duration: 120 });
    return { zIndex: 0, transform: [{ translateY }] };
  });

  return (
    <Animated.View
      style={style}
      onLayout={event => onMeasure(event.nativeEvent.layout.height)}
    >
      <View className="flex-row items-center bg-card">
        <GestureDetector gesture={gesture}>
          <View collapsable={false} className="z-10 -mr-3.5">
            <IconButton
              icon={GripVertical}
              variant="muted"
              label={t('common.reorder.handle', { name })}
              onPress={onHandlePress}
            />
          </View>
        </GestureDetector>
        <View className="flex-1">{children}</View>
      </View>
    </Animated.View>
  );
}
