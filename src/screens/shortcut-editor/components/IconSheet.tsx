import Check from 'lucide-react-native/icons/check';
import React, { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { LineIcon } from '../../../components/LineIcon';
import { RadioRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { ShortcutIcon } from '../../../components/ShortcutIcon';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../i18n';
import {
  type CustomIcon,
  GLYPH_NAMES,
  type GlyphIcon,
  type GlyphName,
  type Icon,
  TINT_NAMES,
  type TintName,
} from '../../../model/icon';
import { useTheme } from '../../../theme/ThemeProvider';

const FIRST_GLYPH_ICON: GlyphIcon = {
  type: 'glyph',
  glyph: 'zap',
  tint: 'blue',
};
/** Six columns. The widths of `w-1/6` sum to over 100%, which can wrap the last one. */
const OPTION_CLASS = 'h-12 w-[16.66%] items-center justify-center rounded-pill';

interface GlyphOptionProps {
  glyph: GlyphName;
  tint: TintName;
  isSelected: boolean;
  onSelect: (icon: GlyphIcon) => void;
}

const GlyphOption = memo(function GlyphOptionContent({
  glyph,
  tint,
  isSelected,
  onSelect,
}: GlyphOptionProps): React.JSX.Element {
  const { colors } = useTheme();
  const { strong } = colors.tints[tint];
  return (
    <Touchable
      role="radio"
      aria-label={glyph.replace(/-\d$/, '').replace(/-/g, ' ')}
      aria-checked={isSelected}
      onPress={() => onSelect({ type: 'glyph', glyph, tint })}
      className={OPTION_CLASS}
    >
      <View
        className="h-11 w-11 items-center justify-center rounded-pill"
        style={isSelected ? { backgroundColor: strong } : undefined}
      >
        <LineIcon
          icon={glyph}
          size={22}
          color={isSelected ? colors.card : strong}
        />
      </View>
    </Touchable>
  );
});

interface IconSheetProps {
  /** What the shortcut shows now. */
  icon: Icon;
  isDefault: boolean;
  defaultIcon: Icon;
  defaultIconLabel: string;
  /** Gets null for the default icon. */
  onChange: (icon: CustomIcon | null) => void;
  onClose: () => void;
}

export function IconSheet({
  icon,
  isDefault,
  defaultIcon,
  defaultIconLabel,
  onChange,
  onClose,
}: IconSheetProps): React.JSX.Element {
  const { colors } = useTheme();
  const isGlyph = icon.type === 'glyph';
  const { glyph, tint } = isGlyph ? icon : FIRST_GLYPH_ICON;

  return (
    <Sheet
      label={t('shortcuts.icon.title')}
      onClose={onClose}
      header={
        <>
          <ShortcutIcon icon={icon} />
          <AppText role="heading" variant="title" className="flex-1">
            {t('shortcuts.icon.title')}
          </AppText>
        </>
      }
      footer={
        <Button
          label={t('shortcuts.icon.done')}
          className="flex-1"
          onPress={onClose}
        />
      }
    >
      <RadioRow
        title={defaultIconLabel}
        leading={<ShortcutIcon icon={defaultIcon} />}
        isSelected={isDefault}
        onSelect={() => onChange(null)}
      />
      <SectionHeading title={t('shortcuts.icon.colour')} />
      <View className="flex-row flex-wrap px-3 pb-2">
        {TINT_NAMES.map(tintName => (
          <Touchable
            key={tintName}
            role="radio"
            aria-label={t(`shortcuts.icon.tints.${tintName}`)}
            aria-checked={isGlyph && tintName === tint}
            onPress={() => onChange({ type: 'glyph', glyph, tint: tintName })}
            className={OPTION_CLASS}
          >
            <View
              className="h-9 w-9 items-center justify-center rounded-full"
              style={{ backgroundColor: colors.tints[tintName].strong }}
            >
              {isGlyph && tintName === tint && (
                <Check size={20} color={colors.card} />
              )}
            </View>
          </Touchable>
        ))}
      </View>
      <SectionHeading title={t('shortcuts.icon.symbol')} />
      <View className="flex-row flex-wrap px-3">
        {GLYPH_NAMES.map(glyphName => (
          <GlyphOption
            key={glyphName}
            glyph={glyphName}
            tint={tint}
            isSelected={isGlyph && glyphName === glyph}
            onSelect={onChange}
          />
        ))}
      </View>
    </Sheet>
  );
}
