import type { CitiesAnswer } from "@pulse/domain/schemas/cities";
import type { SessionAnswer } from "@pulse/domain/schemas/profile";
import { fetchCities } from "@/api/cities";
import { databaseReplaced, tokenRejected, type Result } from "@/api/client";
import { createIdentity } from "@/api/identity";
import { readInstall } from "@/services/keyring";
import { holdOutbox } from "@/services/outbox";
import { persistedStore } from "@/services/persistedStore";
import { useOwner } from "@/services/scope";
import { coalesced, createQueue } from "@/services/serial";
import { onInterval, onWake, startSync, syncNow } from "@/services/sync";
import { storeCities } from "./catalogue";
import { activeSession, markMerging, replaceIdentity, restoreIdentity } from "./identity";
import { usePreferences } from "./preferences";
import { setStatus, useSession } from "./sessionState";
// These listen for identities and actions, whether or not a screen has loaded them.
import "./listState";
import "./push";
import "./votes";

export { setProfile } from "./profile";
export { useSession } from "./sessionState";

const lastDatabase = persistedStore<{ id: string | null; isSample: boolean }>(
  "database",
  "device",
  { id: null, isSample: false }
);
lastDatabase.subscribe(({ isSample }) => useSession.setState({ isSample }));

/** Changes of database and identity happen one at a time. */
const inTurn = createQueue();
const databaseId = (): string | null => useOwner.getState().databaseId;
const status = () => useSession.getState().status;

async function openDatabase({ database_id, is_sample, cities }: CitiesAnswer): Promise<void> {
  if (database_id !== databaseId()) {
    setStatus("loading");
    await lastDatabase.update(() => ({ id: database_id, isSample: is_sample }));
    await restoreIdentity(database_id);
  }
  await storeCities(cities);
}

async function takeSession({ token, profile }: SessionAnswer): Promise<void> {
  const { identity, isMerging = false, previous: unfinished } = activeSession();
  const isAnother = identity !== null && identity.userId !== profile.user_id;
  const previous = isAnother ? { userId: identity.userId, keepsQueue: isMerging } : unfinished;
  const session = { identity: { token, userId: profile.user_id }, previous };
  await replaceIdentity(databaseId()!, session, profile);
}

/** Learns which database the server holds, and gets an identity there if the device has none. */
const connect = coalesced(async (): Promise<void> => {
  const install = databaseId() ? null : await readInstall();
  // A new install cannot hold an identity anywhere, so both questions share one round trip.
  const [cities, first] = await Promise.all([
    fetchCities(),
    install?.isNew ? createIdentity(install.id, null) : null,
  ]);
  await inTurn(async () => {
    if (cities.ok) await openDatabase(cities.data);
    if (activeSession().identity) return;
    const { id } = install ?? (await readInstall());
    const issued = cities.ok ? (first ?? (await createIdentity(id, databaseId()))) : cities;
    if (issued.ok) await takeSession(issued.data);
    else setStatus("offline");
  });
});

let started: Promise<void> | undefined;

/** Opens the app from what the device holds, or on a first launch, from the server. */
export function startApp(): Promise<void> {
  return (started ??= (async () => {
    await Promise.all([lastDatabase.loaded(), usePreferences.loaded()]);
    const { id } = lastDatabase.getState();
    if (id) await inTurn(() => restoreIdentity(id));
    startSync();
    if (activeSession().identity) void connect();
    else await connect();
    onWake(connect);
    onInterval(() => status() === "offline" && connect());
  })());
}

/** The Retry of the "offline" status. */
export function retry(): Promise<void> {
  if (status() === "offline") setStatus("loading");
  return connect();
}

let isMergeUnderway = false;

databaseReplaced.listen(connect);
tokenRejected.listen(() => {
  // A merge ends the old session a moment before its answer brings the new one.
  if (isMergeUnderway) return;
  holdOutbox(true);
  setStatus("expired");
});

/** Signs in. The same account keeps its queue; another starts clean, and the old data is wiped. */
export function adoptSession(answer: SessionAnswer): Promise<void> {
  return inTurn(() => takeSession(answer));
}

/**
 * Runs a merge request and adopts its answer: what is still queued goes to the merged account. If
 * the app dies before the answer arrives, the queue goes to the account that signs in next.
 */
export function mergeSession(
  send: () => Promise<Result<SessionAnswer>>
): Promise<Result<SessionAnswer>> {
  return inTurn(async () => {
    isMergeUnderway = true;
    try {
      await markMerging(databaseId()!, true);
      const result = await send();
      if (result.ok) await takeSession(result.data);
      else if (result.failure.kind === "refused") await markMerging(databaseId()!, false);
      return result;
    } finally {
      isMergeUnderway = false;
    }
  });
}

/** Sends what is queued and runs the sync tasks. Resolves to how many actions still wait. */
export async function flushOutbox(): Promise<number> {
  await syncNow();
  return useSession.getState().waiting;
}

/** Forgets this user and all that is stored for them, and starts a new anonymous identity. */
export async function startAfresh(): Promise<void> {
  await inTurn(async () => {
    const { identity } = activeSession();
    if (!identity) return;
    setStatus("loading");
    const previous = { userId: identity.userId, keepsQueue: false };
    await replaceIdentity(databaseId()!, { identity: null, previous });
  });
  await connect();
}
