import React from 'react';
import { Text, type TextProps } from 'react-native';

const VARIANT_CLASSES = {
  display: 'text-display font-bold',
  heading: 'text-heading font-semibold',
  title: 'text-body font-medium',
  body: 'text-body',
  label: 'text-label font-medium',
  caption: 'text-caption',
  section: 'text-caption font-medium uppercase tracking-wide',
  tag: 'text-tag font-medium',
};

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  primary: 'text-primary',
  onPrimary: 'text-on-primary',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
};

export type TextColor = keyof typeof COLOR_CLASSES;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: TextColor;
}

export function AppText({
  variant = 'body',
  color = 'foreground',
  className = '',
  ...textProps
}: AppTextProps): React.JSX.Element {
  return (
    <Text
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
      {...textProps}
    />
  );
}
