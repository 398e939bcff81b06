import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'foreground',
  muted: 'muted',
  tonal: 'primary',
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  variant?: keyof typeof ICON_COLORS;
  onPress: () => void;
}

export function IconButton({
  icon: Icon,
  label,
  variant = 'plain',
  onPress,
}: IconButtonProps): React.JSX.Element {
  const { colors } = useTheme();
  const isTonal = variant === 'tonal';
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="h-12 w-12 items-center justify-center rounded-pill"
    >
      <View
        className={`h-10 w-10 items-center justify-center rounded-pill ${isTonal ? 'bg-primary-tonal' : 'bg-transparent'}`}
      >
        <Icon size={isTonal ? 19 : 22} color={colors[ICON_COLORS[variant]]} />
      </View>
    </Touchable>
  );
}
