/** Reads `items` only as far as each chunk needs. A chunk ends with the item that fills it. */
export function* inChunks<T>(
  items: Iterable<T>,
  size: number,
  sizeOf: (item: T) => number = () => 1
): Generator<T[]> {
  let [chunk, filled] = [[] as T[], 0];
  for (const item of items) {
    chunk.push(item);
    filled += sizeOf(item);
    if (filled < size) continue;
    yield chunk;
    [chunk, filled] = [[], 0];
  }
  if (chunk.length > 0) yield chunk;
}

/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy<T, Key>(items: Iterable<T>, keyOf: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Several times as fast as `Object.fromEntries`. */
export function zipObject(names: readonly string[], values: readonly unknown[]): object {
  const object: Record<string, unknown> = {};
  for (let at = 0; at < names.length; at++) object[names[at]!] = values[at];
  return object;
}
