import Check from 'lucide-react-native/icons/check';
import React from 'react';
import { View } from 'react-native';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../i18n';
import { TINT_COLORS } from '../../../theme/palette';

// prettier-ignore
const SWATCH_NAMES = ['blue', 'violet', 'pink', 'orange', 'green', 'teal'] as const;

interface AccentSwatchesProps {
  /** Null while the wallpaper gives the accent. */
  accent: string | null;
  onSelect: (accent: string) => void;
}

export function AccentSwatches({
  accent,
  onSelect,
}: AccentSwatchesProps): React.JSX.Element {
  return (
    <View
      role="radiogroup"
      aria-label={t('appearance.accent')}
      className="flex-row flex-wrap justify-between px-2.5 pt-1"
    >
      {SWATCH_NAMES.map(name => {
        const color = TINT_COLORS[name];
        const isSelected = color === accent?.toUpperCase();
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`appearance.swatches.${name}`)}
            aria-checked={isSelected}
            onPress={() => onSelect(color)}
            className="h-12 w-12 items-center justify-center rounded-full"
          >
            <View
              className="h-10 w-10 items-center justify-center rounded-full"
              style={{ backgroundColor: color }}
            >
              {isSelected && <Check size={20} color="white" />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
