import { newId } from "./ids";
import { readSecret, writeSecret } from "./secureStorage";

const INSTALL_KEY = "pulse.install";
const sessionKey = (databaseId: string): string => `pulse.v1.session.${databaseId}`;

/** One value, so that a change of identity happens whole or not at all. */
export interface StoredSession {
  /** Null once the user has given the identity up, until the server has issued the next. */
  identity: { token: string; userId: string } | null;
  /** The server has refused the token. It stays until the user has chosen what to do. */
  hasEnded?: boolean;
  /** Deletion was asked for, and its answer may never have arrived. */
  isDeleting?: boolean;
  /** Tokens that were given up, which the server has not yet heard of. */
  toRevoke?: string[];
  /** The identity before this one, whose data is still on the device. */
  previous?: { userId: string; keepsQueue: boolean };
}

export async function readSession(databaseId: string): Promise<StoredSession | null> {
  return JSON.parse((await readSecret(sessionKey(databaseId))) ?? "null") as StoredSession | null;
}

export function writeSession(databaseId: string, session: StoredSession): Promise<boolean> {
  return writeSecret(sessionKey(databaseId), JSON.stringify(session));
}

/** The id of this install, which outlives every identity. */
export async function readInstall(): Promise<{ id: string; isNew: boolean }> {
  const stored = await readSecret(INSTALL_KEY);
  if (stored) return { id: stored, isNew: false };
  const id = newId();
  await writeSecret(INSTALL_KEY, id);
  return { id, isNew: true };
}
