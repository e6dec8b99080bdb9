import type { CitiesAnswer } from "@pulse/domain/schemas/cities";
import type { Profile, SessionAnswer } from "@pulse/domain/schemas/profile";
import { createStore } from "zustand";
import {
  createIdentity,
  deleteMe,
  fetchProfile,
  keepSession,
  resumeSession,
  revokeSession,
} from "@/api/accounts";
import type { Client, Credentials } from "@/api/client";
import { fetchCities } from "@/api/directory";
import type { Failure, Result } from "@/api/result";
import { readInstall, readSession, writeSession, type StoredSession } from "@/platform/keyring";
import { sessionCookie } from "@/platform/sessionCookie";
import {
  DEVICE_PREFIX,
  prefixOf,
  readIfPossible,
  removeUnder,
  writeValue,
} from "@/platform/storage";
import type { Copies } from "./copies";
import type { Device } from "./device";
import { coalesced, createQueue } from "./serial";
import { openUser, type User } from "./user";
import { handOverOutbox } from "./user/outbox";

/** The cities come with the id of the database, and so belong to the device. */
export const CITIES_KEY = [DEVICE_PREFIX, "cities"];

export interface SessionState {
  /** "offline": there is no identity, and no server to give one. "ended": the token was refused. */
  status: "loading" | "offline" | "ready" | "ended";
  user: User | null;
  /** Why the status is "offline". */
  failure?: Failure;
}

/** Which database the app talks to and as whom. Each change of either waits for the one before. */
export function createSession(
  device: Device,
  copies: Copies,
  clientOf: (as: Credentials) => Client
) {
  const state = createStore<SessionState>(() => ({ status: "loading", user: null }));
  const queue = createQueue();
  let databaseId = "";
  let stored: StoredSession = { identity: null };
  /** Kept outside the keychain too, so that an unreadable token is not taken for a first launch. */
  const lastUserKey = () => `${prefixOf(databaseId)}user`;

  /** Whatever the device fails to copy or to wipe stays as it is, for the next start to finish. */
  async function clearPrevious({ previous, ...rest }: StoredSession): Promise<void> {
    if (!previous) return;
    const from = prefixOf(databaseId, previous.userId);
    const heir = previous.keepsQueue && rest.identity;
    if (heir) {
      await handOverOutbox(from, prefixOf(databaseId, heir.userId));
      await removeUnder(from);
    } else {
      // Even copies of public answers tell what somebody looked at.
      copies.close(prefixOf(databaseId));
      await Promise.all([
        removeUnder(from),
        removeUnder(prefixOf(databaseId)),
        device.forgetUser(),
      ]);
    }
    await writeSession(databaseId, (stored = rest));
  }

  async function open(session: StoredSession, profile?: Profile): Promise<void> {
    state.getState().user?.close();
    await clearPrevious((stored = session)).catch(() => undefined);
    const { userId, token } = session.identity ?? {};
    if (!userId) return state.setState({ status: "loading", user: null });
    await writeValue(lastUserKey(), userId);
    const canSend = () => state.getState().status === "ready";
    const api = clientOf({ databaseId, token });
    const user = await openUser(databaseId, userId, { device, copies, api, canSend });
    if (profile) await user.mine.take({ profile });
    state.setState({ user, status: token && !session.hasEnded ? "ready" : "ended" });
    void user.refresh();
  }

  /** The keychain is written first, so that the next start finishes a change that was cut short. */
  async function replace(session: StoredSession, profile?: Profile): Promise<void> {
    const isKept = await writeSession(databaseId, session);
    if (!isKept) device.notify({ key: "sync.notKept", tone: "error" });
    await open(session, profile);
  }

  /** Opens whatever identity the device holds for a database, without the network. */
  async function restore(id: string): Promise<void> {
    databaseId = id;
    const session = await readSession(id);
    const userId = session ? null : await readIfPossible<string>(lastUserKey());
    await open(session ?? { identity: userId ? { userId, token: "" } : null });
  }

  /** The same account keeps its outbox, and a guest's goes to the account. Any other's is wiped. */
  function adopt({ token, profile }: SessionAnswer): Promise<void> {
    const { user } = state.getState();
    const keepsQueue = user?.mine.getState().profile?.is_anonymous ?? false;
    const isAnother = user && user.id !== profile.user_id;
    const previous = isAnother ? { userId: user.id, keepsQueue } : stored.previous;
    return replace(
      { identity: { token, userId: profile.user_id }, previous, toRevoke: stored.toRevoke },
      profile
    );
  }

  const amend = (change: Partial<StoredSession>) =>
    writeSession(databaseId, (stored = { ...stored, ...change }));

  /** Wipes what is stored for the user, and leaves their token to be revoked. */
  async function giveUp(): Promise<void> {
    if (!stored.identity) return;
    const { userId, token } = stored.identity;
    sessionCookie?.forget();
    const toRevoke = [...(stored.toRevoke ?? []), token].filter(Boolean);
    await replace({ identity: null, previous: { userId, keepsQueue: false }, toRevoke });
  }

  async function revoke(token: string): Promise<void> {
    const result = await revokeSession(clientOf({ databaseId, token }).impatient());
    if (!result.ok && result.failure.kind !== "unauthorized") return;
    await queue(() => amend({ toRevoke: stored.toRevoke?.filter((other) => other !== token) }));
  }

  /** The server answers a repeat with success, which tells a lost answer from an ended session. */
  async function tryDeleting(): Promise<Failure | null> {
    await amend({ isDeleting: true });
    const result = await deleteMe(state.getState().user!.api.impatient());
    if (!result.ok) {
      if (result.failure.kind === "unauthorized") await amend({ isDeleting: false });
      return result.failure;
    }
    await giveUp();
    device.notify({ key: "account.erase.done" });
    void connect();
    return null;
  }

  /** A browser that has erased its storage may still have the session's cookie. */
  async function obtainIdentity(
    as: Credentials,
    installId: string
  ): Promise<Result<SessionAnswer>> {
    const api = clientOf(as).impatient();
    if (sessionCookie?.isSet()) {
      const resumed = await resumeSession(api);
      if (resumed.ok || resumed.failure.kind !== "unauthorized") return resumed;
    }
    return createIdentity(api, installId);
  }

  /** One at a time, so that an earlier identity's answer cannot overwrite a later one's cookie. */
  const renewCookie = coalesced(async (): Promise<void> => {
    const { user, status } = state.getState();
    if (!sessionCookie || !user || status !== "ready") return;
    await keepSession(user.api.impatient());
    if (!stored.identity) sessionCookie.forget();
  });

  /** Learns which database the server holds, and gets an identity there if the device has none. */
  const connect: () => Promise<void> = coalesced(async (): Promise<void> => {
    const install = databaseId ? null : await readInstall();
    // A new install cannot hold an identity anywhere, so both questions share one round trip.
    const [cities, first] = await Promise.all([
      fetchCities(clientOf({}).impatient()),
      install?.isNew ? obtainIdentity({}, install.id) : null,
      ...(stored.toRevoke ?? []).map(revoke),
    ]);
    await queue(async () => {
      if (cities.ok) copies.queries.setQueryData(CITIES_KEY, cities.data);
      if (cities.ok && cities.data.database_id !== databaseId)
        await restore(cities.data.database_id);
      // A server that was mended, say from a backup, may know the token again.
      if (stored.hasEnded && (await fetchProfile(state.getState().user!.api.impatient())).ok) {
        await replace({ ...stored, hasEnded: false });
      }
      if (stored.identity) return;
      const { id } = install ?? (await readInstall());
      const issued = cities.ok ? (first ?? (await obtainIdentity({ databaseId }, id))) : cities;
      if (issued.ok) await adopt(issued.data);
      else state.setState({ status: "offline", failure: issued.failure });
    });
    void renewCookie();
  });

  return {
    state,
    connect,

    /** Opens the app from what the device holds, or on a first launch, from the server. */
    async start(): Promise<void> {
      await copies.open(DEVICE_PREFIX);
      const cities = copies.queries.getQueryData<CitiesAnswer>(CITIES_KEY);
      if (cities) await queue(() => restore(cities.database_id));
      const connected = connect();
      if (!stored.identity) await connected;
    },

    /** The Retry of the "offline" status. */
    retry(): Promise<void> {
      if (state.getState().status === "offline") state.setState({ status: "loading" });
      return connect();
    },

    /** Waits for a sign-in under way, since a merge ends the old token before it gives the new. */
    end: (token: string) =>
      queue(async () => {
        if (token !== stored.identity?.token) return;
        if (stored.isDeleting && (await tryDeleting()) === null) return;
        state.setState({ status: "ended" });
        await amend({ hasEnded: true });
      }),

    /** Runs a request that opens a session, and takes that session on. */
    signIn: <T extends SessionAnswer>(send: () => Promise<Result<T>>) =>
      queue(async () => {
        const result = await send();
        if (result.ok) await adopt(result.data).then(() => void renewCookie());
        return result;
      }),

    deleteUser: () => queue(tryDeleting),

    /** Forgets this user and all that is stored for them, and starts a new anonymous identity. */
    async startAfresh(): Promise<void> {
      await queue(giveUp);
      await connect();
    },
  };
}

export type Session = ReturnType<typeof createSession>;
