import React from 'react';
import type { Icon } from '../model/icon';
import { AppText } from './AppText';
import { ShortcutIcon } from './ShortcutIcon';
import { Touchable } from './Touchable';

interface IconLabelButtonProps {
  icon: Icon;
  iconSize?: number;
  label: string;
  accessibilityLabel?: string;
  className?: string;
  onPress: () => void;
  onLongPress?: () => void;
}

/** An icon above its name, as in a launcher's grid. */
export function IconLabelButton({
  icon,
  iconSize,
  label,
  accessibilityLabel = label,
  className = '',
  onPress,
  onLongPress,
}: IconLabelButtonProps): React.JSX.Element {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      onLongPress={onLongPress}
      className={`items-center gap-1.5 rounded-control px-0.5 py-2 ${className}`}
    >
      <ShortcutIcon icon={icon} size={iconSize} />
      <AppText variant="tag" numberOfLines={1} className="max-w-full">
        {label}
      </AppText>
    </Touchable>
  );
}
