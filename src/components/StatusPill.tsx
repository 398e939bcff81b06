import React from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

const COLOR_CLASSES = {
  muted: { surface: 'bg-control', dot: 'bg-muted' },
  primary: { surface: 'bg-primary-soft', dot: 'bg-primary' },
  success: { surface: 'bg-success-soft', dot: 'bg-success' },
  warning: { surface: 'bg-warning-soft', dot: 'bg-warning' },
  danger: { surface: 'bg-danger-soft', dot: 'bg-danger' },
};

type StatusColor = keyof typeof COLOR_CLASSES;

interface StatusPillProps {
  label: string;
  color: StatusColor;
}

export function StatusPill({
  label,
  color,
}: StatusPillProps): React.JSX.Element {
  const { surface, dot } = COLOR_CLASSES[color];
  return (
    <View
      className={`flex-row items-center gap-1.5 rounded-pill px-2.5 py-1 ${surface}`}
    >
      <View className={`h-1.5 w-1.5 rounded-full ${dot}`} />
      <AppText variant="tag" color={color}>
        {label}
      </AppText>
    </View>
  );
}
