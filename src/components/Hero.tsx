import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { View } from 'react-native';
import type { TintName } from '../model/icon';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface HeroProps {
  icon: LucideIcon;
  tint?: TintName;
  title: string;
  message: string;
}

/** The large icon and headline of a screen that has one thing to say. */
export function Hero({
  icon,
  tint,
  title,
  message,
}: HeroProps): React.JSX.Element {
  return (
    <View className="items-center gap-2 px-4 py-4">
      <IconTile icon={icon} tint={tint} size={96} />
      <AppText role="heading" variant="display" className="mt-5 text-center">
        {title}
      </AppText>
      <AppText color="muted" className="text-center">
        {message}
      </AppText>
    </View>
  );
}
