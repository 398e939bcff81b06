import React, { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { LineIcon, type LineIconSource } from './LineIcon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'foreground',
  muted: 'muted',
  tonal: 'primary',
} as const;

interface ButtonIconProps {
  icon: LineIconSource;
  variant?: keyof typeof ICON_COLORS;
}

/** Memoized, because a reused row's buttons change their labels and keep their icons. */
const ButtonIcon = memo(function ButtonIconContent({
  icon,
  variant = 'plain',
}: ButtonIconProps): React.JSX.Element {
  const { colors } = useTheme();
  const isTonal = variant === 'tonal';
  return (
    <View
      className={`h-10 w-10 items-center justify-center rounded-pill ${isTonal ? 'bg-primary-tonal' : 'bg-transparent'}`}
    >
      <LineIcon
        icon={icon}
        size={isTonal ? 19 : 22}
        color={colors[ICON_COLORS[variant]]}
      />
    </View>
  );
});

interface IconButtonProps extends ButtonIconProps {
  label: string;
  onPress: () => void;
}

export function IconButton({
  label,
  onPress,
  ...iconProps
}: IconButtonProps): React.JSX.Element {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="h-12 w-12 items-center justify-center rounded-pill"
    >
      <ButtonIcon {...iconProps} />
    </Touchable>
  );
}
