import { keysUnder, readValue, removeValues, writeValue } from "@/platform/storage";
import { rootOf, type Convert, type Old } from "./formats";
import { fromFormat1 } from "./fromFormat1";
import { fromFormat2 } from "./fromFormat2";

/** The owner and the name of a whole value. The parts of a long one do not match. */
const VALUE_KEY = /^pulse\/v\d+\/(device\/|[^/]+\/[^/]+\/)([^#]*)$/;
/** Answers that the app can open without. */
const SPARE_KEY = /\/cache\/|\/copies\/(?!%5B%22(mine|cities|categories)%22)/;

const isAction = (key: string): boolean => key.includes("/outbox/");

/** Moves every value to the next format, unsent work first. Rejects when the device fails. */
async function carryOver(format: number, convert: Convert): Promise<void> {
  const keys = await keysUnder(rootOf(format));
  for (const key of [...keys.filter(isAction), ...keys.filter((one) => !isAction(one))]) {
    const [, owner, name] = VALUE_KEY.exec(key) ?? [];
    if (!owner || !name) continue;
    const old = await readValue<Old>(key);
    const writes = old ? await convert(owner, name, old) : [];
    // What is not carried over stays to the end, since another value's conversion may read it.
    if (writes.length === 0) continue;
    for (const write of writes) {
      if (await writeValue(...write)) continue;
      await removeValues(keys.filter((one) => SPARE_KEY.test(one)));
      if (!(await writeValue(...write))) throw new Error("The device is full.");
    }
    await removeValues(keys.filter((one) => one === key || one.startsWith(`${key}#`)));
  }
  await removeValues(keys);
}

/** Brings what earlier releases stored up to date. What the device fails on waits for the next start. */
export async function upgradeStorage(): Promise<void> {
  try {
    await carryOver(1, fromFormat1);
    await carryOver(2, fromFormat2);
  } catch {
    return;
  }
}
