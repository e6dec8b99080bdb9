import type { Pixel, Size } from "@pulse/domain/rules/map-frame";

export interface Box extends Pixel, Size {}

type Span = [from: number, to: number];

/** Kept free along the picture's edges. */
const MARGIN = 8;

/** The stretches of a level line that lie inside the rings. */
function spansAt(rings: readonly Pixel[][], y: number): Span[] {
  const crossings: number[] = [];
  for (const ring of rings) {
    let from = ring.at(-1)!;
    for (const to of ring) {
      if (from.y > y !== to.y > y)
        crossings.push(from.x + ((y - from.y) / (to.y - from.y)) * (to.x - from.x));
      from = to;
    }
  }
  crossings.sort((a, b) => a - b);
  return crossings.flatMap((x, at): Span[] => (at % 2 ? [[crossings[at - 1]!, x]] : []));
}

function shared(some: Span[], others: Span[]): Span[] {
  return some
    .flatMap(([a, b]) => others.map(([c, d]): Span => [Math.max(a, c), Math.min(b, d)]))
    .filter(([from, to]) => from < to);
}

/**
 * Where a name lies wholly inside a district and the picture, clear of what is `taken`, and as
 * near as it can to the middle of what shows of the district. Null where it has no room.
 */
export function nameSpot(
  rings: readonly Pixel[][],
  name: Size,
  picture: Size,
  taken: readonly Box[]
): Box | null {
  const step = name.height / 2;
  const rows = Array.from({ length: (picture.height - 2 * MARGIN) / step + 1 }, (_, row) =>
    shared(spansAt(rings, MARGIN + row * step), [[MARGIN, picture.width - MARGIN]])
  );
  const sums = { x: 0, y: 0, length: 0 };
  rows.forEach((spans, row) => {
    for (const [from, to] of spans) {
      sums.x += ((to - from) * (from + to)) / 2;
      sums.y += (to - from) * (MARGIN + row * step);
      sums.length += to - from;
    }
  });
  const best = { x: sums.x / sums.length - name.width / 2, y: sums.y / sums.length - step };

  const spots = rows.slice(2).flatMap((lowest, row) => {
    const y = MARGIN + row * step;
    const beside = taken
      .filter((box) => box.y < y + name.height && y < box.y + box.height)
      .map((box): Span[] => [
        [0, box.x],
        [box.x + box.width, picture.width],
      ]);
    return [rows[row]!, rows[row + 1]!, ...beside]
      .reduce(shared, lowest)
      .filter(([from, to]) => to - from >= name.width)
      .map(([from, to]) => ({ ...name, x: Math.max(from, Math.min(best.x, to - name.width)), y }));
  });
  const offset = ({ x, y }: Pixel) => Math.hypot(x - best.x, y - best.y);
  return spots.sort((a, b) => offset(a) - offset(b))[0] ?? null;
}

export function boxAround({ x, y }: Pixel, reach: number): Box {
  return { x: x - reach, y: y - reach, width: 2 * reach, height: 2 * reach };
}
