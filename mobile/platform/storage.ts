import AsyncStorage from "@react-native-async-storage/async-storage";

/** Raise it when a stored shape changes, and carry the old values over in `data/upgrade/`. */
export const ROOT = "pulse/v3/";

/** Android cannot read back a value near 2 MB, so a long one is stored in parts of this length. */
export const PART_LENGTH = 200_000;

export const DEVICE_PREFIX = `${ROOT}device/`;

/** Where one identity's values are kept, or with no identity, the database's public ones. */
export function prefixOf(databaseId: string, userId = "public"): string {
  return `${ROOT}${databaseId}/${userId}/`;
}

const partKey = (key: string, index: number): string => `${key}#${index}`;

function split(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    const cutsAnEmoji = (text.codePointAt(start + PART_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + PART_LENGTH - Number(cutsAnEmoji);
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

async function readText(key: string): Promise<string | null> {
  const head = await AsyncStorage.getItem(key);
  if (!head?.startsWith("#")) return head;
  const keys = Array.from({ length: Number(head.slice(1)) }, (_, index) => partKey(key, index));
  return (await AsyncStorage.multiGet(keys)).map(([, part]) => part).join("");
}

/**
 * Null for a value that is missing or damaged. Rejects when the device does not answer: the value
 * may well be there, so it must be neither replaced nor given up.
 */
export async function readValue<T>(key: string): Promise<T | null> {
  const text = await readText(key);
  try {
    return JSON.parse(text ?? "null") as T | null;
  } catch {
    return null;
  }
}

/** For a value that the app can do without. */
export function readIfPossible<T>(key: string): Promise<T | null> {
  return readValue<T>(key).catch(() => null);
}

/** False when the device would not store it. */
export async function writeText(key: string, text: string): Promise<boolean> {
  const parts = split(text);
  try {
    if (parts.length === 1) await AsyncStorage.setItem(key, text);
    else {
      const entries = parts.map((part, index): [string, string] => [partKey(key, index), part]);
      await AsyncStorage.multiSet([...entries, [key, `#${parts.length}`]]);
    }
    return true;
  } catch {
    return false;
  }
}

export const writeValue = (key: string, value: unknown): Promise<boolean> =>
  writeText(key, JSON.stringify(value));

/** Rejects when the device does not answer. */
export async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Whole values only, without their parts. Rejects when the device does not answer. */
export async function valuesUnder<T>(prefix: string): Promise<T[]> {
  const keys = (await keysUnder(prefix)).filter((key) => !key.includes("#"));
  return (await Promise.all(keys.map(readValue<T>))).filter((value) => value !== null);
}

/** What cannot be removed stays, and is harmless: every stored value may be read twice. */
export async function removeValues(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys).catch(() => undefined);
}

/** Rejects when the device would not remove them all. */
export async function removeUnder(prefix: string): Promise<void> {
  const keys = await keysUnder(prefix);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
