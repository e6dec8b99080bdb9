export type ArrowHandlers = Partial<Record<"left" | "right" | "up" | "down", () => void>>;

/** Phones have no arrow keys. */
export function useArrowKeys(_handlers: ArrowHandlers): void {}
