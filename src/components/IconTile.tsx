import React from 'react';
import { View } from 'react-native';
import type { TintName } from '../model/icon';
import { useTheme } from '../theme/ThemeProvider';
import { LineIcon, type LineIconSource } from './LineIcon';

export const ICON_SIZE = 40;

interface IconTileProps {
  icon: LineIconSource;
  /** The accent when left out. */
  tint?: TintName;
  size?: number;
  /** Uses the card's colour, because soft tints share the tone of a tinted row. */
  isOnTint?: boolean;
}

export function IconTile({
  icon,
  tint,
  size = ICON_SIZE,
  isOnTint = false,
}: IconTileProps): React.JSX.Element {
  const { colors, radius } = useTheme();
  const { strong, soft } = tint
    ? colors.tints[tint]
    : { strong: colors.primary, soft: colors.primarySoft };
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        // 12 dp on a 40 dp tile at the default radius of 16.
        borderRadius: (radius * 0.75 * size) / ICON_SIZE,
        backgroundColor: isOnTint ? colors.card : soft,
      }}
    >
      <LineIcon icon={icon} size={size / 2} color={strong} />
    </View>
  );
}
