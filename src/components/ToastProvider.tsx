import React, { createContext, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Toast, type ToastContent } from './Toast';

const TOAST_DURATION_MS = 6000;

const ToastContext = createContext<(content: ToastContent | null) => void>(
  () => {},
);
const ContentContext = createContext<ToastContent | null>(null);
const SlotContext = createContext<(hasSlot: boolean) => void>(() => {});

/** Returns the function that shows a toast, in place of any earlier one. */
export function useToast(): (content: ToastContent) => void {
  return useContext(ToastContext);
}

interface ToastSlotProps {
  edge: 'top' | 'bottom';
}

/** While it is mounted, toasts show at an edge of its parent, clear of the screen's controls. */
export function ToastSlot({ edge }: ToastSlotProps): React.JSX.Element | null {
  const content = useContext(ContentContext);
  const setContent = useContext(ToastContext);
  const setHasSlot = useContext(SlotContext);

  useEffect(() => {
    setHasSlot(true);
    return () => setHasSlot(false);
  }, [setHasSlot]);

  return (
    content && (
      <Toast {...content} edge={edge} onDismiss={() => setContent(null)} />
    )
  );
}

interface ToastProviderProps {
  children: React.ReactNode;
}

export function ToastProvider({
  children,
}: ToastProviderProps): React.JSX.Element {
  const [content, setContent] = useState<ToastContent | null>(null);
  const [hasSlot, setHasSlot] = useState(false);

  useEffect(() => {
    if (content) {
      const timer = setTimeout(() => setContent(null), TOAST_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [content]);

  return (
    <ToastContext value={setContent}>
      <View className="flex-1">
        <SlotContext value={setHasSlot}>
          <ContentContext value={content}>{children}</ContentContext>
        </SlotContext>
        {content && !hasSlot && (
          <Toast {...content} onDismiss={() => setContent(null)} />
        )}
      </View>
    </ToastContext>
  );
}
