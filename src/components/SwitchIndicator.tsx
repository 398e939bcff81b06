import React from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

const THUMB_TRAVEL = 20;

interface SwitchIndicatorProps {
  isOn: boolean;
}

/** The drawing of a switch. The control around it takes the press. */
export function SwitchIndicator({
  isOn,
}: SwitchIndicatorProps): React.JSX.Element {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));
  return (
    <View
      className={`h-[30px] w-[50px] flex-row rounded-full p-[3px] ${isOn ? 'bg-primary' : 'bg-outline'}`}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-6 w-6 rounded-full bg-white" />
      </Animated.View>
    </View>
  );
}
