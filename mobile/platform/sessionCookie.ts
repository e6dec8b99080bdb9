export interface SessionCookie {
  isSet: () => boolean;
  forget: () => void;
}

/** A phone's keychain is never erased behind its owner's back, so it needs none. */
export const sessionCookie = null as SessionCookie | null;
