export interface Signal<Args extends unknown[], Reply> {
  /** Returns the function that stops listening. */
  listen: (listener: (...args: Args) => Reply) => () => void;
  emit: (...args: Args) => Reply[];
}

/** Lets a lower layer tell the ones above it without importing them. */
export function createSignal<Args extends unknown[] = [], Reply = unknown>(): Signal<Args, Reply> {
  const listeners = new Set<(...args: Args) => Reply>();
  return {
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (...args) => Array.from(listeners).map((listener) => listener(...args)),
  };
}
