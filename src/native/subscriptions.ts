import type { Subscribe } from '../services/subscription';

const COALESCE_INTERVAL_MS = 1_000;

/** Adapts a React Native emitter, whose subscriptions have a `remove` method. */
export function toSubscribe<Value = void>(
  addListener: (listener: (value: Value) => void) => { remove(): void },
): Subscribe<Value> {
  return listener => {
    const subscription = addListener(listener);
    return () => subscription.remove();
  };
}

/**
 * Reports a burst of changes once, because a content provider notifies for each
 * row. Timers stop in the background, so changes there cause no reload until
 * Keyhop is opened.
 */
export function coalesceChanges(subscribe: Subscribe): Subscribe {
  return listener => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = subscribe(() => {
      timer ??= setTimeout(() => {
        timer = undefined;
        listener();
      }, COALESCE_INTERVAL_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  };
}
