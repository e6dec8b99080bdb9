import { create } from "zustand";
import { createSignal } from "./signal";
import { DEVICE_PREFIX, prefixOf } from "./storage";

/** Whom a stored value belongs to: the device, everyone on one database, or one identity there. */
export type Scope = "device" | "public" | "identity";

export interface Owner {
  databaseId: string | null;
  userId: string | null;
}

export const useOwner = create<Owner>(() => ({ databaseId: null, userId: null }));

/** Null while the scope has no owner yet. */
export function scopePrefix(scope: Scope, owner = useOwner.getState()): string | null {
  if (scope === "device") return DEVICE_PREFIX;
  if (!owner.databaseId) return null;
  if (scope === "public") return prefixOf(owner.databaseId);
  return owner.userId && prefixOf(owner.databaseId, owner.userId);
}

/** Whatever keeps stored state listens, and answers when it has loaded the new owner's. */
export const ownerChanged = createSignal<[], Promise<unknown>>();

/**
 * After a merge, whatever keeps unsent work copies it from one identity's prefix to the other's, and
 * answers whether it did. It is asked again at each start until all have.
 */
export const handOver = createSignal<[from: string, to: string], Promise<boolean>>();

export async function changeOwner(owner: Owner): Promise<void> {
  useOwner.setState(owner);
  await Promise.all(ownerChanged.emit());
}
