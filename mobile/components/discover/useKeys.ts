type Key = "ArrowLeft" | "ArrowRight" | "ArrowUp" | "ArrowDown" | "Backspace" | "Escape";
export type KeyHandlers = Partial<Record<Key, () => void>>;

/** Phones have no such keys. */
export function useKeys(_handlers: KeyHandlers): void {}
