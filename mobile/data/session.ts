import type { CitiesAnswer } from "@pulse/domain/schemas/cities";
import type { Profile, SessionAnswer } from "@pulse/domain/schemas/profile";
import { createStore } from "zustand";
import { createIdentity, fetchProfile } from "@/api/accounts";
import type { Client, Credentials } from "@/api/client";
import { fetchCities } from "@/api/directory";
import type { Result } from "@/api/result";
import { readInstall, readSession, writeSession, type StoredSession } from "@/platform/keyring";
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
    if (heir) await handOverOutbox(from, prefixOf(databaseId, heir.userId));
    await removeUnder(from);
    await writeSession(databaseId, (stored = rest));
  }

  async function open(session: StoredSession, profile?: Profile): Promise<void> {
    state.getState().user?.close();
    await clearPrevious((stored = session)).catch(() => undefined);
    const { userId = null, token } = session.identity ?? {};
    await writeValue(lastUserKey(), userId);
    if (!userId) return state.setState({ status: "loading", user: null });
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
    return replace({ identity: { token, userId: profile.user_id }, previous }, profile);
  }

  /** Learns which database the server holds, and gets an identity there if the device has none. */
  const connect = coalesced(async (): Promise<void> => {
    const install = databaseId ? null : await readInstall();
    // A new install cannot hold an identity anywhere, so both questions share one round trip.
    const [cities, first] = await Promise.all([
      fetchCities(clientOf({})),
      install?.isNew ? createIdentity(clientOf({}), install.id) : null,
    ]);
    await queue(async () => {
      if (cities.ok) copies.queries.setQueryData(CITIES_KEY, cities.data);
      if (cities.ok && cities.data.database_id !== databaseId)
        await restore(cities.data.database_id);
      // A server that was mended, say from a backup, may know the token again.
      if (stored.hasEnded && (await fetchProfile(state.getState().user!.api)).ok) {
        await replace({ ...stored, hasEnded: false });
      }
      if (stored.identity) return;
      const { id } = install ?? (await readInstall());
      const issued = cities.ok
        ? (first ?? (await createIdentity(clientOf({ databaseId }), id)))
        : cities;
      if (issued.ok) await adopt(issued.data);
      else state.setState({ status: "offline" });
    });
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
        if (token !== stored.identity?.token || stored.hasEnded) return;
        state.setState({ status: "ended" });
        await writeSession(databaseId, (stored = { ...stored, hasEnded: true }));
      }),

    /** Runs a request that opens a session, and takes that session on. */
    signIn: <T extends SessionAnswer>(send: () => Promise<Result<T>>) =>
      queue(async () => {
        const result = await send();
        if (result.ok) await adopt(result.data);
        return result;
      }),

    /** Forgets this user and all that is stored for them, and starts a new anonymous identity. */
    async startAfresh(): Promise<void> {
      await queue(async () => {
        const userId = stored.identity?.userId;
        if (userId) await replace({ identity: null, previous: { userId, keepsQueue: false } });
      });
      await connect();
    },
  };
}

export type Session = ReturnType<typeof createSession>;
