import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import React from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { AppText, type TextColor } from './AppText';
import { SwitchIndicator } from './SwitchIndicator';
import { Touchable } from './Touchable';

const ROW_CLASS = 'min-h-row flex-row items-center gap-3 px-3.5 py-1.5';

interface RowContentProps {
  title: string;
  subtitle?: string;
  titleColor?: TextColor;
  subtitleColor?: TextColor;
  /** An icon, usually an `IconTile` or a `ShortcutIcon`. */
  leading?: React.ReactNode;
  trailing?: React.ReactNode;
}

function RowContent({
  title,
  subtitle,
  titleColor,
  subtitleColor = 'muted',
  leading,
  trailing,
}: RowContentProps): React.JSX.Element {
  return (
    <>
      {leading}
      <View className="flex-1 py-0.5">
        <AppText variant="title" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
}

interface ListRowProps extends RowContentProps {
  /** Leave out when `trailing` is a control, so that controls do not nest. */
  onPress?: () => void;
}

export function ListRow({
  onPress,
  ...content
}: ListRowProps): React.JSX.Element {
  return onPress ? (
    <Touchable onPress={onPress} className={ROW_CLASS}>
      <RowContent {...content} />
    </Touchable>
  ) : (
    <View className={ROW_CLASS}>
      <RowContent {...content} />
    </View>
  );
}

/** A row that opens another screen. */
export function NavigationRow({
  trailing,
  ...rowProps
}: RowContentProps & { onPress: () => void }): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <>
          {trailing}
          <ChevronRight size={20} color={colors.muted} />
        </>
      }
    />
  );
}

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({
  isOn,
  onChange,
  ...content
}: SwitchRowProps): React.JSX.Element {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className={ROW_CLASS}
    >
      <RowContent {...content} trailing={<SwitchIndicator isOn={isOn} />} />
    </Touchable>
  );
}

interface RadioRowProps extends Omit<RowContentProps, 'trailing'> {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({
  isSelected,
  onSelect,
  ...content
}: RadioRowProps): React.JSX.Element {
  const { colors } = useTheme();
  const indicator = (
    <View
      className={`h-6 w-6 items-center justify-center rounded-full border-2 ${isSelected ? 'border-primary bg-primary' : 'border-muted'}`}
    >
      {isSelected && (
        <Check size={14} strokeWidth={3} color={colors.onPrimary} />
      )}
    </View>
  );
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      className={ROW_CLASS}
    >
      <RowContent {...content} trailing={indicator} />
    </Touchable>
  );
}
