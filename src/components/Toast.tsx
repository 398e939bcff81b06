import X from 'lucide-react-native/icons/x';
import React from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconButton } from './IconButton';

/** Clears the tab bar or a search field at the bottom, in dp. */
const BOTTOM_OFFSET = 84;

export interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface ToastProps extends ToastContent {
  /** The parent's edge at which it sits. Without one, the parent is the window. */
  edge?: 'top' | 'bottom';
  /** The distance from `edge`, in dp. */
  edgeOffset?: number;
  onDismiss: () => void;
}

export function Toast({
  message,
  action,
  edge,
  edgeOffset = 0,
  onDismiss,
}: ToastProps): React.JSX.Element {
  const insets = useSafeAreaInsets();
  const offset = edge ? edgeOffset : insets.bottom + BOTTOM_OFFSET;
  return (
    <View
      testID="toast"
      // A tap on the message would close the overlay as a tap outside.
      onStartShouldSetResponder={() => true}
      className="absolute inset-x-3 flex-row items-center rounded-card border border-outline bg-control py-1 pl-4 pr-1 shadow-lg shadow-black/25"
      style={{ [edge ?? 'bottom']: offset }}
    >
      <AppText
        role="alert"
        aria-live="polite"
        variant="label"
        numberOfLines={4}
        className="flex-1 py-2"
      >
        {message}
      </AppText>
      {action && (
        <Button
          variant="text"
          size="small"
          label={action.label}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        />
      )}
      <IconButton
        icon={X}
        variant="muted"
        label={t('common.dismiss')}
        onPress={onDismiss}
      />
    </View>
  );
}
