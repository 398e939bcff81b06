/** Lets keystrokes and paints run between two slices of a long task. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
