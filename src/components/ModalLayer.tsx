import React, { useEffect } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { t } from '../i18n';
import { ThemeScope } from '../theme/ThemeProvider';

interface ModalLayerProps {
  label: string;
  onClose: () => void;
  children: React.ReactNode;
}

/** A window above the app that Back, or a tap on its backdrop, closes. */
export function ModalLayer({
  label,
  onClose,
  children,
}: ModalLayerProps): React.JSX.Element {
  const isMotionReduced = useReducedMotion();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        <ThemeScope>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={onClose}
            className="absolute inset-0 bg-black/45"
          />
          {children}
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
