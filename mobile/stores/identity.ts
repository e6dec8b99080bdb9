import type { Profile } from "@pulse/domain/schemas/profile";
import { setCredentials } from "@/api/client";
import { readSession, writeSession, type StoredSession } from "@/services/keyring";
import { holdOutbox } from "@/services/outbox";
import { changeOwner, handOver } from "@/services/scope";
import { prefixOf, readIfPossible, removeUnder, writeValue } from "@/services/storage";
import { wakeUp } from "@/services/sync";
import { notify } from "./notices";
import { confirmedProfile } from "./profile";
import { setStatus } from "./sessionState";

/** Kept outside the keychain too, so that an unreadable token is not taken for a first launch. */
const lastUserKey = (databaseId: string): string => `${prefixOf(databaseId)}user`;

let active: StoredSession = { identity: null };

export const activeSession = (): StoredSession => active;

/** Whatever the device fails to copy or to wipe stays as it is, for the next start to finish. */
async function clearPrevious(databaseId: string): Promise<void> {
  const { previous, identity } = active;
  if (!previous) return;
  const from = prefixOf(databaseId, previous.userId);
  const heir = previous.keepsQueue && identity && prefixOf(databaseId, identity.userId);
  try {
    if (heir && !(await Promise.all(handOver.emit(from, heir))).every(Boolean)) return;
    await removeUnder(from);
  } catch {
    return;
  }
  active = { identity };
  await writeSession(databaseId, active);
}

async function activate(databaseId: string, session: StoredSession, profile?: Profile) {
  active = session;
  const { token = null, userId = null } = session.identity ?? {};
  holdOutbox(true);
  setCredentials({ databaseId, token: token || null });
  if (session.previous) {
    await changeOwner({ databaseId, userId: null });
    await clearPrevious(databaseId);
  }
  await Promise.all([
    changeOwner({ databaseId, userId }),
    writeValue(lastUserKey(databaseId), userId),
  ]);
  if (profile) await confirmedProfile.update(() => ({ profile }));
  if (!userId) return;
  holdOutbox(!token);
  setStatus(token ? "ready" : "expired");
  void wakeUp();
}

/** Opens whatever identity the device holds for a database, without the network. */
export async function restoreIdentity(databaseId: string): Promise<void> {
  const stored = await readSession(databaseId);
  const userId = stored ? null : await readIfPossible<string>(lastUserKey(databaseId));
  await activate(databaseId, stored ?? { identity: userId ? { userId, token: "" } : null });
}

/** The keychain is written first, so that the next start finishes a change that was cut short. */
export async function replaceIdentity(
  databaseId: string,
  session: StoredSession,
  profile?: Profile
): Promise<void> {
  if (!(await writeSession(databaseId, session))) notify({ key: "sync.notKept", tone: "error" });
  await activate(databaseId, session, profile);
}

export async function markMerging(databaseId: string, isMerging: boolean): Promise<void> {
  active = { ...active, isMerging };
  await writeSession(databaseId, active);
}
