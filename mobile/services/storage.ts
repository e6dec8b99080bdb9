import AsyncStorage from "@react-native-async-storage/async-storage";

/** Raise it when a stored shape changes, and carry the outbox over from the old keys. */
const FORMAT_VERSION = 1;

/** Android cannot read back a value near 2 MB, so a long one is stored in parts of this length. */
export const PART_LENGTH = 200_000;

export const DEVICE_PREFIX = `pulse/v${FORMAT_VERSION}/device/`;

/** Where one identity's values are kept, or with no identity, the database's public ones. */
export function prefixOf(databaseId: string, userId = "public"): string {
  return `pulse/v${FORMAT_VERSION}/${databaseId}/${userId}/`;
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

/** Null for a value that is missing or damaged: the app opens either way. */
export async function readValue<T>(key: string): Promise<T | null> {
  try {
    const head = await AsyncStorage.getItem(key);
    if (!head?.startsWith("#")) return JSON.parse(head ?? "null") as T | null;
    const keys = Array.from({ length: Number(head.slice(1)) }, (_, index) => partKey(key, index));
    const parts = await AsyncStorage.multiGet(keys);
    return JSON.parse(parts.map(([, part]) => part).join("")) as T;
  } catch {
    return null;
  }
}

/** False when the device would not store it. */
export async function writeValue(key: string, value: unknown): Promise<boolean> {
  const text = JSON.stringify(value);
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

export async function keysUnder(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys().catch(() => []);
  return keys.filter((key) => key.startsWith(prefix));
}

/** What cannot be removed stays, and is harmless: every stored value may be read twice. */
export async function removeValues(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys).catch(() => undefined);
}

export async function removeUnder(prefix: string): Promise<void> {
  await removeValues(await keysUnder(prefix));
}
