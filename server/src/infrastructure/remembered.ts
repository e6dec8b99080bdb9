import { LRUCache } from "lru-cache";

const MOST_CHARACTERS = 200_000;

/** For reading a header or an address that request after request repeats. */
export function remembered<Value extends {}>(
  read: (text: string) => Value
): (text: string) => Value {
  const values = new LRUCache<string, Value>({
    maxSize: MOST_CHARACTERS,
    sizeCalculation: (_, text) => text.length + 1,
    memoMethod: read,
  });
  return (text) => values.get(text) ?? values.memo(text);
}
