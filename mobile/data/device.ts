import type { Area } from "@pulse/domain/rules/area";
import { SECOND } from "@pulse/domain/rules/time";
import { createStore } from "zustand";
import type { Language } from "@/i18n";
import { removeSavedFile } from "@/platform/saveFile";
import { DEVICE_PREFIX, keysUnder, removeUnder } from "@/platform/storage";
import { createAwaitedCode } from "./awaitedCode";
import { storedState } from "./storedState";
import { upgradeStorage } from "./upgrade";

export interface Preferences {
  /** A slug; null until the user has picked one. */
  city: string | null;
  /** Null follows the device. */
  language: Language | null;
  /** The category last chosen on Discover in each city; null is "All". */
  categoryByCity: Record<string, string | null>;
  top10CategoryByCity: Record<string, string | null>;
  /** What Discover deals first in each city. A position here is already rounded. */
  areaByCity: Record<string, Area | undefined>;
  hintSeen: boolean;
}

export interface Notice {
  /** An i18n key. */
  key: string;
  values?: Record<string, string | number>;
  tone?: "success" | "error";
  /** Offered as a button for as long as the notice shows. */
  undo?: () => unknown;
}

export const EXPORT_FILE = "pulse-data.json";

/** What outlives an identity. The only copy is the server's cities, and the admin has its own sign-out. */
const OUTLIVING = ["preferences", "clock", "copies/", "admin-session"];

const NOTICES_AT_ONCE = 3;
const CATEGORY_KEYS = { Discover: "categoryByCity", Top10: "top10CategoryByCity" } as const;
export type CategoryTab = keyof typeof CATEGORY_KEYS;

/** What the device holds apart from any database, and so can use before it has an identity. */
export function createDevice() {
  const folder = { prefix: DEVICE_PREFIX, isOpen: true };
  const unset = {
    city: null,
    language: null,
    categoryByCity: {},
    top10CategoryByCity: {},
    areaByCity: {},
    hintSeen: false,
  };
  const preferences = storedState<Preferences>(folder, "preferences", unset);
  const clock = storedState(folder, "clock", { offset: 0 });
  const awaitedCode = createAwaitedCode(folder);
  const notices = createStore<Notice[]>(() => []);
  return {
    folder,
    preferences,
    notices,
    awaitedCode,
    /** Whether the server answered the last time it was tried. */
    isOnline: createStore(() => true),

    async load(): Promise<void> {
      await upgradeStorage();
      await Promise.all([preferences.load(), clock.load(), awaitedCode.load()]);
    },

    /** Keeps the city and the language. Rejects when the device would not let go of the rest. */
    async forgetUser(): Promise<void> {
      preferences.setState(({ city, language }) => ({ ...unset, city, language }), true);
      awaitedCode.forget();
      for (const key of await keysUnder(DEVICE_PREFIX)) {
        if (!OUTLIVING.some((name) => key.startsWith(DEVICE_PREFIX + name))) await removeUnder(key);
      }
      removeSavedFile(EXPORT_FILE);
      if (!(await preferences.save())) throw new Error("The device kept the old preferences.");
    },

    setCategory(city: string, slug: string | null, tab: CategoryTab = "Discover"): void {
      const key = CATEGORY_KEYS[tab];
      preferences.setState((was) => ({ [key]: { ...was[key], [city]: slug } }));
    },

    setArea: (city: string, area: Area | undefined) =>
      preferences.setState((was) => ({ areaByCity: { ...was.areaByCity, [city]: area } })),

    /** A notice replaces an earlier one with the same key, so that a run of refusals shows once. */
    notify(notice: Notice): void {
      const others = notices.getState().filter(({ key }) => key !== notice.key);
      notices.setState([...others, notice].slice(-NOTICES_AT_ONCE), true);
    },
    dismiss: (notice: Notice) =>
      notices.setState((all) => all.filter((other) => other !== notice), true),

    /** The time by the server's clock, as far as the device knows it. */
    now: () => Date.now() + clock.getState().offset,

    /** A `Date` header is cut to the second and written during the round trip: it bounds the time. */
    correctClock(serverDate: number, sentAt: number): void {
      const { offset } = clock.getState();
      const [least, most] = [serverDate - Date.now(), serverDate + SECOND - sentAt];
      if (offset < least || offset > most)
        clock.setState({ offset: Math.round((least + most) / 2) });
    },
  };
}

export type Device = ReturnType<typeof createDevice>;
