import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { View } from 'react-native';
import type { TintName } from '../model/icon';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';

interface BannerAction {
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface BannerProps {
  icon: LucideIcon;
  tint?: TintName;
  title: string;
  message: string;
  actions?: readonly BannerAction[];
}

/** A notice among other content, such as a failure or a missing permission. */
export function Banner({
  icon,
  tint,
  title,
  message,
  actions = [],
}: BannerProps): React.JSX.Element {
  return (
    <Card>
      <View aria-live="polite" className="flex-row gap-3 p-3.5">
        <IconTile icon={icon} tint={tint} />
        <View className="flex-1">
          <AppText variant="title">{title}</AppText>
          <AppText variant="caption" color="muted">
            {message}
          </AppText>
        </View>
      </View>
      {actions.length > 0 && (
        <View className="-mt-3 flex-row flex-wrap justify-end px-1.5 pb-0.5">
          {actions.map(({ isDestructive, ...action }) => (
            <Button
              key={action.label}
              variant={isDestructive ? 'danger' : 'text'}
              size="small"
              {...action}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
