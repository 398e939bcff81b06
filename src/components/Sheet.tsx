import BottomSheet, {
  BottomSheetFooter,
  type BottomSheetFooterProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import React, { createContext, useContext, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { LineIcon, type LineIconSource } from './LineIcon';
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

/** Keeps `footerComponent` stable, so that a render of the sheet does not remount its buttons. */
const FooterContext = createContext<React.ReactNode>(null);

function SheetFooter(props: BottomSheetFooterProps): React.JSX.Element {
  const footerBar = useContext(FooterContext);
  return <BottomSheetFooter {...props}>{footerBar}</BottomSheetFooter>;
}

interface SheetProps {
  /** The title, unless `header` replaces it; screen readers always get it. */
  label: string;
  header?: React.ReactNode;
  /** A row of main actions that stays visible while `children` scroll. */
  footer?: React.ReactNode;
  onClose: () => void;
  children: React.ReactNode;
}

/** A bottom sheet that is open for as long as it is rendered. */
export function Sheet({
  label,
  header,
  footer,
  onClose,
  children,
}: SheetProps): React.JSX.Element {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = insets.bottom + 12;
  const footerBar = footer ? (
    <View
      className="flex-row gap-3 border-t border-control bg-card px-4 pt-3"
      style={{ paddingBottom }}
      onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </View>
  ) : null;

  return (
    <ModalLayer label={label} onClose={onClose}>
      <FooterContext value={footerBar}>
        <BottomSheet
          // By default the sheet is one accessibility element that hides its rows.
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose
          topInset={insets.top + TOP_MARGIN}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          footerComponent={footer ? SheetFooter : undefined}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View className="mb-2 flex-row items-center gap-3 border-b border-control px-4 pb-3.5 pt-1">
              {header ?? (
                <AppText role="heading" variant="title" className="flex-1">
                  {label}
                </AppText>
              )}
            </View>
            {children}
            <View style={{ height: footer ? footerHeight : paddingBottom }} />
          </BottomSheetScrollView>
        </BottomSheet>
      </FooterContext>
    </ModalLayer>
  );
}

interface SheetActionProps {
  icon: LineIconSource;
  label: string;
  detail?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export function SheetAction({
  icon,
  label,
  detail,
  isDestructive = false,
  onPress,
}: SheetActionProps): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={onPress}
      className="min-h-action flex-row items-center gap-5 px-6 py-2"
    >
      <LineIcon
        icon={icon}
        size={22}
        color={isDestructive ? colors.danger : colors.muted}
      />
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
