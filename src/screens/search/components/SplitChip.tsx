import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../theme/ThemeProvider';

interface SplitChipProps {
  icon: LucideIcon;
  label: string;
  accessibilityLabel?: string;
  color?: 'foreground' | 'primary';
  secondaryAction: { icon: LucideIcon; label: string; onPress: () => void };
  onPress: () => void;
}

/** A chip with a second control at its end. Both are 48 dp tall around the 36 dp pill. */
export function SplitChip({
  icon: Icon,
  label,
  accessibilityLabel = label,
  color = 'foreground',
  secondaryAction,
  onPress,
}: SplitChipProps): React.JSX.Element {
  const { colors } = useTheme();
  const iconColor = color === 'primary' ? colors.primary : colors.muted;
  return (
    <View className="h-12 flex-row items-center">
      <View className="absolute inset-x-0 inset-y-1.5 rounded-pill bg-card" />
      <Touchable
        aria-label={accessibilityLabel}
        onPress={onPress}
        className="h-12 min-w-12 flex-row items-center gap-2 rounded-pill pl-3.5 pr-3"
      >
        <Icon size={15} color={iconColor} />
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          className="max-w-56"
        >
          {label}
        </AppText>
      </Touchable>
      <View className="h-4 w-px bg-control" />
      <Touchable
        aria-label={secondaryAction.label}
        onPress={secondaryAction.onPress}
        className="h-12 w-12 items-center justify-center rounded-pill"
      >
        <secondaryAction.icon size={17} color={colors.muted} />
      </Touchable>
    </View>
  );
}
