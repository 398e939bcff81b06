export type Unsubscribe = () => void;

/** Registers a listener and returns the function that removes it. */
export type Subscribe<Value = void> = (
  listener: (value: Value) => void,
) => Unsubscribe;
