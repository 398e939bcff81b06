import type { LucideIcon } from 'lucide-react-native';
import React, { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { GlyphName } from '../model/icon';
import { GLYPH_PATHS } from './glyph-paths.gen';

/** An icon of the interface, or the name of a glyph that a shortcut's data holds. */
export type LineIconSource = LucideIcon | GlyphName;

interface LineIconProps {
  icon: LineIconSource;
  size: number;
  color: string;
}

/** Every glyph is one path, so a reused row changes its glyph without mounting a view. */
export const LineIcon = memo(function LineIconContent({
  icon: Icon,
  size,
  color,
}: LineIconProps): React.JSX.Element {
  if (typeof Icon !== 'string') {
    return <Icon size={size} color={color} />;
  }
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={GLYPH_PATHS[Icon]}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
