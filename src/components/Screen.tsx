import { useIsFocused, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import React from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ToastSlot } from './ToastProvider';

/** In dp. */
const TOAST_MARGIN = 12;

interface ScreenFrameProps {
  /** A tab leaves the bottom inset to the tab bar. */
  isTab?: boolean;
  children: React.ReactNode;
}

/** The background of a screen, padded clear of the system bars. */
export function ScreenFrame({
  isTab = false,
  children,
}: ScreenFrameProps): React.JSX.Element {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  return (
    <View className="flex-1 bg-background" style={padding}>
      {children}
    </View>
  );
}

interface ScreenBodyProps {
  children: React.ReactNode;
}

/** The area between header and footer. While focused, it shows toasts at its bottom edge. */
export function ScreenBody({ children }: ScreenBodyProps): React.JSX.Element {
  const isFocused = useIsFocused();
  return (
    <View className="flex-1">
      {children}
      {isFocused && <ToastSlot edge="bottom" edgeOffset={TOAST_MARGIN} />}
    </View>
  );
}

interface ScreenProps {
  title: string;
  /** A tab has a large title; any other screen has a Back button. */
  isTab?: boolean;
  /** False when the content brings its own list. */
  isScrollable?: boolean;
  headerAction?: React.ReactNode;
  /** Stays below the content, and above the keyboard. */
  footer?: React.ReactNode;
  /** Replaces the Back button's `goBack`. */
  onBack?: () => void;
  children: React.ReactNode;
}

export function Screen({
  title,
  isTab = false,
  isScrollable = true,
  headerAction,
  footer,
  onBack,
  children,
}: ScreenProps): React.JSX.Element {
  const navigation = useNavigation();
  return (
    <ScreenFrame isTab={isTab}>
      <View
        className={`min-h-16 flex-row items-center gap-2 pr-3 ${isTab ? 'pl-4' : 'pl-1'}`}
      >
        {!isTab && (
          <IconButton
            icon={ArrowLeft}
            label={t('common.back')}
            onPress={onBack ?? navigation.goBack}
          />
        )}
        <AppText
          role="heading"
          variant={isTab ? 'display' : 'heading'}
          numberOfLines={1}
          className="flex-1"
        >
          {title}
        </AppText>
        {headerAction}
      </View>
      <ScreenBody>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow gap-3 px-3 pb-6 pt-1"
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </ScreenBody>
      {footer && <View className="gap-1 px-4 py-3">{footer}</View>}
    </ScreenFrame>
  );
}
