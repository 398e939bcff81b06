import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { surfaceClass: 'bg-primary', color: 'onPrimary' },
  secondary: { surfaceClass: 'bg-control', color: 'foreground' },
  /** A secondary action on the screen's background, where `bg-control` is too faint. */
  outlined: {
    surfaceClass: 'border border-outline bg-card',
    color: 'foreground',
  },
  text: { surfaceClass: '', color: 'primary' },
  muted: { surfaceClass: '', color: 'muted' },
  danger: { surfaceClass: '', color: 'danger' },
} as const;

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers where it repeats, as "Connect" does. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
  onPress: () => void;
}

export function Button({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'large',
  icon: Icon,
  isBusy = false,
  isDisabled = false,
  className = '',
  onPress,
}: ButtonProps): React.JSX.Element {
  // A translucent accent surface leaves its label unreadable in dark mode.
  const { surfaceClass, color } =
    VARIANTS[isDisabled && variant === 'primary' ? 'secondary' : variant];
  const iconColor = useTheme().colors[color];
  const sizeClass = size === 'large' ? 'min-h-[52px] px-5' : 'min-h-9 px-3.5';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={`min-h-12 min-w-12 justify-center rounded-pill ${className}`}
    >
      <View
        className={`flex-row items-center justify-center gap-2 rounded-pill py-1 ${sizeClass} ${surfaceClass} ${isDisabled ? 'opacity-40' : 'opacity-100'}`}
      >
        {isBusy && <ActivityIndicator aria-hidden color={iconColor} />}
        {Icon && !isBusy && <Icon size={18} color={iconColor} />}
        <AppText
          variant={size === 'large' ? 'title' : 'label'}
          color={color}
          className="shrink text-center"
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
