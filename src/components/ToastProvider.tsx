import React, {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
} from 'react';
import { View } from 'react-native';
import { Toast, type ToastContent } from './Toast';

const TOAST_DURATION_MS = 6000;

const ToastContext = createContext<(content: ToastContent | null) => void>(
  () => {},
);
const ContentContext = createContext<ToastContent | null>(null);
const SlotContext = createContext<React.Dispatch<React.SetStateAction<number>>>(
  () => {},
);

/** Returns the function that shows a toast, in place of any earlier one. */
export function useToast(): (content: ToastContent) => void {
  return useContext(ToastContext);
}

interface ToastSlotProps {
  edge: 'top' | 'bottom';
  /** The distance from `edge`, in dp. */
  edgeOffset?: number;
}

/** While it is mounted, toasts show at an edge of its parent, clear of the screen's controls. */
export function ToastSlot(props: ToastSlotProps): React.JSX.Element | null {
  const content = useContext(ContentContext);
  const setContent = useContext(ToastContext);
  const setSlotCount = useContext(SlotContext);

  // Counted only during a toast, so that a keystroke that mounts it does not render `ToastProvider`.
  const hasToast = content !== null;
  useLayoutEffect(() => {
    if (hasToast) {
      setSlotCount(count => count + 1);
      return () => setSlotCount(count => count - 1);
    }
  }, [hasToast, setSlotCount]);

  return (
    content && (
      <Toast {...content} {...props} onDismiss={() => setContent(null)} />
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
  // During navigation, a slot can mount before the previous one unmounts.
  const [slotCount, setSlotCount] = useState(0);

  useEffect(() => {
    if (content) {
      const timer = setTimeout(() => setContent(null), TOAST_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [content]);

  return (
    <ToastContext value={setContent}>
      <View className="flex-1">
        <SlotContext value={setSlotCount}>
          <ContentContext value={content}>{children}</ContentContext>
        </SlotContext>
        {content && slotCount === 0 && (
          <Toast {...content} onDismiss={() => setContent(null)} />
        )}
      </View>
    </ToastContext>
  );
}
