import React, { createContext, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Toast, type ToastContent } from './Toast';

const TOAST_DURATION_MS = 6000;

const ToastContext = createContext<(content: ToastContent) => void>(() => {});

/** Returns the function that shows a toast, in place of any earlier one. */
export function useToast(): (content: ToastContent) => void {
  return useContext(ToastContext);
}

interface ToastProviderProps {
  children: React.ReactNode;
}

export function ToastProvider({
  children,
}: ToastProviderProps): React.JSX.Element {
  const [content, setContent] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (content) {
      const timer = setTimeout(() => setContent(null), TOAST_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [content]);

  return (
    <ToastContext value={setContent}>
      <View className="flex-1">
        {children}
        {content && <Toast {...content} onDismiss={() => setContent(null)} />}
      </View>
    </ToastContext>
  );
}
