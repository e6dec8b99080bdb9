// SQLite zeroes a deleted row, but not the copy that a row can leave behind when it moves to another
// page. Such copies lie in a page's "unallocated space", which SQLite never reads and has no call to
// clear, short of rebuilding the whole file. See "B-tree Pages" in https://sqlite.org/fileformat2.html.
import { readSync, writeSync } from "node:fs";

/** By a page's first byte. Any other page holds the rest of a long value, or is free. */
const HEADER_BYTES: Record<number, number> = { 2: 12, 5: 12, 10: 8, 13: 8 };
const [CELL_COUNT_AT, CONTENT_START_AT, POINTER_BYTES] = [3, 5, 2];
const PAGES_PER_READ = 256;

export interface Layout {
  page_size: number;
  page_count: number;
  auto_vacuum: number;
}

/** Pointer maps, and links to pages past this number, can begin with the same bytes as a B-tree page. */
export const canTellPages = ({ page_count, auto_vacuum }: Layout): boolean =>
  auto_vacuum === 0 && page_count < 2 ** 25;

function spareRoomOf(page: Buffer): [from: number, to: number] {
  const header = HEADER_BYTES[page[0]!];
  if (header === undefined) return [0, 0];
  const pointers = POINTER_BYTES * page.readUInt16BE(CELL_COUNT_AT);
  return [header + pointers, page.readUInt16BE(CONTENT_START_AT) || page.length];
}

/** Nothing else may write to the file meanwhile. It changes no byte that SQLite reads. */
export function zeroSpareRoom(descriptor: number, { page_size, page_count }: Layout): void {
  const zeros = Buffer.alloc(page_size);
  const pages = Buffer.alloc(page_size * PAGES_PER_READ);
  // The first page holds only the schema.
  for (let first = 1; first < page_count; first += PAGES_PER_READ) {
    const start = first * page_size;
    const read = readSync(descriptor, pages, 0, pages.length, start);
    for (let at = 0; at + page_size <= read; at += page_size) {
      const page = pages.subarray(at, at + page_size);
      const [from, to] = spareRoomOf(page);
      if (from < to && page.compare(zeros, from, to, from, to) !== 0) {
        writeSync(descriptor, zeros, from, to - from, start + at + from);
      }
    }
  }
}
