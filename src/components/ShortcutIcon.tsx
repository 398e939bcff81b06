import React, { memo, useState } from 'react';
import { Image, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Icon } from '../model/icon';
import { getAvatarColor, getInitials } from './avatar';
import { ICON_SIZE, IconTile } from './IconTile';
import { LineIcon } from './LineIcon';

interface DiscProps {
  size: number;
  color: string;
  children: React.ReactNode;
}

function Disc({ size, color, children }: DiscProps): React.JSX.Element {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: color }}
    >
      {children}
    </View>
  );
}

interface InitialsProps {
  name: string;
  size: number;
}

function Initials({ name, size }: InitialsProps): React.JSX.Element {
  const initials = getInitials(name);
  return (
    <Disc size={size} color={getAvatarColor(name)}>
      {initials === '' ? (
        <LineIcon icon="user" size={size / 2} color="white" />
      ) : (
        <Text
          allowFontScaling={false}
          className="font-semibold text-white"
          style={{ fontSize: size * 0.38 }}
        >
          {initials}
        </Text>
      )}
    </Disc>
  );
}

interface ShortcutIconProps {
  icon: Icon;
  size?: number;
  isOnTint?: boolean;
}

export const ShortcutIcon = memo(function ShortcutIconContent({
  icon,
  size = ICON_SIZE,
  isOnTint,
}: ShortcutIconProps): React.JSX.Element {
  // A URI rather than a flag, because lists recycle this component.
  const [failedUri, setFailedUri] = useState<string>();

  if (icon.type === 'glyph') {
    return (
      <IconTile
        icon={icon.glyph}
        tint={icon.tint}
        size={size}
        isOnTint={isOnTint}
      />
    );
  }
  if (icon.type === 'brand') {
    return (
      <Disc size={size} color={icon.color}>
        <Svg width={size * 0.55} height={size * 0.55} viewBox="0 0 24 24">
          <Path d={icon.path} fill="white" />
        </Svg>
      </Disc>
    );
  }

  const isAvatar = icon.type === 'avatar';
  const uri = isAvatar ? icon.photoUri : icon.uri;
  if (uri === undefined || uri === failedUri) {
    return isAvatar ? (
      <Initials name={icon.name} size={size} />
    ) : (
      <IconTile icon="app-window" tint="gray" size={size} isOnTint={isOnTint} />
    );
  }
  const borderRadius = isAvatar ? size / 2 : 0;
  return (
    <Image
      aria-hidden
      source={{ uri }}
      fadeDuration={0}
      onError={() => setFailedUri(uri)}
      style={{ width: size, height: size, borderRadius }}
    />
  );
});
