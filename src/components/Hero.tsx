import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { View } from 'react-native';
import type { TintName } from '../model/icon';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { useIsNarrow } from './useIsNarrow';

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
  const isNarrow = useIsNarrow();
  return (
    <View className={`items-center gap-2 ${isNarrow ? 'px-2 pb-1' : 'p-4'}`}>
      <IconTile icon={icon} tint={tint} size={isNarrow ? 56 : 96} />
      <AppText
        role="heading"
        variant={isNarrow ? 'heading' : 'display'}
        className={`text-center ${isNarrow ? 'mt-1' : 'mt-5'}`}
      >
        {title}
      </AppText>
      <AppText color="muted" className="text-center">
        {message}
      </AppText>
    </View>
  );
}
