import { levelProgress } from "@pulse/domain/rules/points";
import { SECOND } from "@pulse/domain/rules/time";
import type { Client } from "@/api/client";
import { reasonOf } from "@/api/result";
import { i18n } from "@/i18n";
import { failureText } from "@/i18n/failureText";
import { haptics } from "@/platform/haptics";
import { newId } from "@/platform/ids";
import type { Copies } from "../copies";
import type { Device } from "../device";
import { coalesced } from "../serial";
import type { Folder } from "../storedState";
import { sendAction, type Action, type Intent } from "./actions";
import { hasLost, reportLoss } from "./losses";
import { earliestTimeOf } from "./mine";
import { createMineStore } from "./mineStore";
import { createOutbox } from "./outbox";

/** A few quick tries cover a tunnel or a restart of the server; after that the app's timer takes over. */
const QUICK_RETRIES = [1, 2, 4, 8].map((seconds) => seconds * SECOND);

export interface Surroundings {
  device: Device;
  copies: Copies;
  api: Client;
  folder: Folder;
  /** False once the server has refused the token. */
  canSend: () => boolean;
}

/** What the parts built on the core want to hear of. */
interface Reactions {
  onUnlisted: (venueId: string) => void;
  beforeRead: () => void;
  afterSync: () => void;
}

/** One identity's outbox and copy, and the one runner that sends the first and reads the second. */
export function createCore(surroundings: Surroundings, reactions: Reactions) {
  const { device, copies, api, folder, canSend } = surroundings;
  let isStale = true;
  let hasSent = false;
  let retries = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let highestLevel: number | undefined;

  const outbox = createOutbox(folder, {
    send: (action) => sendAction(api, action),
    onAccepted(action, answer) {
      hasSent = true;
      if (hasLost(action, answer)) reportLoss(device, action, i18n.t("sync.changedLater"));
      return mine.accept(action, answer);
    },
    onRefused(action, failure) {
      isStale = true;
      const isUnlisted = reasonOf(failure) === "unknown_venue";
      if (action.type === "vote" && isUnlisted) reactions.onUnlisted(action.venue.id);
      reportLoss(device, action, failureText(failure));
    },
    onNotStored: () => device.notify({ key: "sync.storageFull", tone: "error" }),
  });
  const mine = createMineStore(api, copies, folder.prefix, outbox.waiting.getState);
  outbox.waiting.subscribe(mine.show);

  // Each level is announced once, even if Undo takes the user back over its line.
  mine.subscribe(({ profile }) => {
    const { level, id } = levelProgress(profile?.points ?? 0).current;
    if (highestLevel && level > highestLevel) {
      haptics.success();
      device.notify({ key: "sync.levelReached", values: { level: id }, tone: "success" });
    }
    if (profile) highestLevel = Math.max(level, highestLevel ?? 0);
  });

  /** Sends what waits, and then reads the user's copy again if that is due. */
  const sync = coalesced(async (): Promise<void> => {
    clearTimeout(timer);
    if (!folder.isOpen || !canSend()) return;
    const failure = await outbox.drain();
    // The user's own copy has followed each answer. Other reads about them, such as their picks, have not.
    if (hasSent) void copies.queries.invalidateQueries({ queryKey: [folder.prefix] });
    hasSent = false;
    if (isStale && folder.isOpen && !failure) {
      reactions.beforeRead();
      isStale = false;
      if (!(await mine.read())) isStale = true;
    }
    if (!folder.isOpen) return;
    const delay = failure && QUICK_RETRIES[retries];
    retries = failure ? retries + 1 : 0;
    if (delay) timer = setTimeout(sync, delay);
    if (!failure) reactions.afterSync();
  });

  return {
    ...surroundings,
    outbox,
    mine,
    sync,

    /** Sends what waits, and reads what other devices and reviewers have changed. */
    refresh(): Promise<void> {
      isStale = true;
      retries = 0;
      return sync();
    },

    /** Resolves to the action once it is stored, or to null. See the outbox's `add`. */
    async act(describe: () => Intent | null, onStored?: (action: Action) => void) {
      const action = await outbox.add(() => {
        const intent = describe();
        if (!intent) return null;
        // A clock that was set back must not make this action look older than those it follows.
        const lastAt = outbox.waiting.getState().at(-1)?.at ?? 0;
        const at = Math.max(device.now(), lastAt, earliestTimeOf(mine.getState(), intent));
        return { ...intent, id: newId(), at };
      }, onStored);
      if (action) void sync();
      return action;
    },

    close(): void {
      folder.isOpen = false;
      clearTimeout(timer);
      copies.close(folder.prefix);
    },
  };
}

export type Core = ReturnType<typeof createCore>;
