import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Search from 'lucide-react-native/icons/search';
import React, { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { GlyphName } from '../model/icon';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Card } from './Card';
import { LineIcon } from './LineIcon';
import {
  type Highlights,
  type ShortcutAppearance,
  ShortcutSummary,
} from './ShortcutSummary';

export interface IllustrationRow {
  shortcut: ShortcutAppearance;
  highlights?: Highlights;
  buttonGlyphs?: readonly GlyphName[];
}

interface SearchIllustrationProps {
  /** Describes the picture to screen readers. */
  label: string;
  query: string;
  rows: readonly IllustrationRow[];
  /** The two ends of the gradient that stands for a wallpaper. */
  gradient: readonly [string, string];
  /** How far the overlay's backdrop covers the gradient. */
  backdropOpacity?: number;
}

/** A picture of search over a wallpaper, in the current theme. Nothing in it is a control. */
export function SearchIllustration({
  label,
  query,
  rows,
  gradient,
  backdropOpacity = 0,
}: SearchIllustrationProps): React.JSX.Element {
  const { colors, showActionButtons } = useTheme();
  const gradientId = useId().replace(/\W/g, '');

  function renderTrailing(
    { buttonGlyphs = [] }: IllustrationRow,
    index: number,
  ): React.ReactNode {
    if (!showActionButtons || buttonGlyphs.length === 0) {
      return index === 0 && <CornerDownLeft size={18} color={colors.primary} />;
    }
    return buttonGlyphs.map(glyph => (
      <View key={glyph} className="-ml-1 rounded-pill bg-primary-tonal p-2.5">
        <LineIcon icon={glyph} size={19} color={colors.primary} />
      </View>
    ));
  }

  return (
    <Card accessible role="img" aria-label={label} className="gap-2.5 p-4">
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={gradient[0]} />
              <Stop offset="1" stopColor={gradient[1]} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View
        className="absolute inset-0 bg-background"
        style={{ opacity: backdropOpacity }}
      />
      <View className="min-h-14 flex-row items-center rounded-pill bg-card px-4">
        <Search size={22} color={colors.primary} />
        <AppText numberOfLines={1} className="ml-3 shrink">
          {query}
        </AppText>
        <View className="ml-px h-5 w-0.5 bg-primary" />
      </View>
      <Card>
        {rows.map((row, index) => (
          <View
            key={row.shortcut.title}
            className={`min-h-row flex-row items-center gap-3 px-3.5 py-row ${index === 0 ? 'bg-primary-soft' : 'bg-card'}`}
          >
            <ShortcutSummary
              shortcut={row.shortcut}
              highlights={row.highlights}
              isOnTint={index === 0}
            />
            {renderTrailing(row, index)}
          </View>
        ))}
      </Card>
    </Card>
  );
}
