export interface PushMessage {
  title: string;
  body?: string;
}

export type PushHandler = (message: PushMessage) => void;

/** What the app needs of a push service, whichever it may be. */
export interface PushGateway {
  register(): Promise<void>;
  /** Returns the way to stop listening. */
  onMessage(handler: PushHandler): () => void;
  unregister(): Promise<void>;
}

/** Registers with nobody. Between `register` and `unregister`, `emit` delivers a message by hand. */
export function createLocalPushGateway(): PushGateway & { emit: PushHandler } {
  const handlers = new Set<PushHandler>();
  let isRegistered = false;
  return {
    async register() {
      isRegistered = true;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    async unregister() {
      isRegistered = false;
    },
    emit(message) {
      if (isRegistered) handlers.forEach((handler) => handler(message));
    },
  };
}
