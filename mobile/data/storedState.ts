import { createStore } from "zustand";
import { readIfPossible, writeValue } from "@/platform/storage";
import { coalesced } from "./serial";

/** Where one owner's values are kept. Once it is closed nothing more is written there. */
export interface Folder {
  prefix: string;
  isOpen: boolean;
}

/** A zustand store that is written to the device after each change. `load` it before using it. */
export function storedState<T extends object>(folder: Folder, name: string, initial: T) {
  const key = folder.prefix + name;
  const store = createStore<T>(() => initial);
  const save = coalesced(async () => folder.isOpen && writeValue(key, store.getState()));
  async function load(): Promise<void> {
    store.setState({ ...(await readIfPossible<T>(key)) });
    store.subscribe(save);
  }
  return { ...store, load, save };
}
