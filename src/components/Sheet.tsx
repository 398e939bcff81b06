import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { ModalLayer } from './ModalLayer';
import { Touchable } from './Touchable';

/** The backdrop that stays visible above the tallest sheet, in dp. */
const TOP_MARGIN = 48;

function SheetBackground(): React.JSX.Element {
  return <View className="absolute inset-0 rounded-t-card bg-card" />;
}

function SheetHandle(): React.JSX.Element {
  return (
    <View className="my-2.5 h-1 w-9 self-center rounded-full bg-outline" />
  );
}

interface SheetProps {
  /** The title, unless `header` replaces it; screen readers always get it. */
  label: string;
  header?: React.ReactNode;
  onClose: () => void;
  children: React.ReactNode;
}

/** A bottom sheet that is open for as long as it is rendered. */
export function Sheet({
  label,
  header,
  onClose,
  children,
}: SheetProps): React.JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer label={label} onClose={onClose}>
      <BottomSheet
        // By default the sheet is one accessibility element that hides its rows.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        topInset={insets.top + TOP_MARGIN}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View className="mb-2 flex-row items-center gap-3 border-b border-control px-4 pb-3.5 pt-1">
            {header ?? (
              <AppText role="heading" variant="title" className="flex-1 px-1">
                {label}
              </AppText>
            )}
          </View>
          {children}
          <View style={{ height: insets.bottom + 12 }} />
        </BottomSheetScrollView>
      </BottomSheet>
    </ModalLayer>
  );
}

interface SheetActionProps {
  icon: LucideIcon;
  label: string;
  detail?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export function SheetAction({
  icon: Icon,
  label,
  detail,
  isDestructive = false,
  onPress,
}: SheetActionProps): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={onPress}
      className="min-h-action flex-row items-center gap-5 px-6 py-1"
    >
      <Icon size={22} color={isDestructive ? colors.danger : colors.muted} />
      <View className="flex-1">
        <AppText
          variant="title"
          color={isDestructive ? 'danger' : 'foreground'}
          numberOfLines={2}
        >
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {detail}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
