/** Hides a view and keeps its size. On Android `invisible` is only transparent, so it would take taps. */
export const INVISIBLE_CLASS = 'native:pointer-events-none invisible';
