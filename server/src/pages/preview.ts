import { createRequire } from "node:module";
import { isoTime, SECOND } from "@pulse/domain/rules/time";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";
import { Refusal } from "../services/refusal";
import { markOn } from "./icons";
import { fill, PREVIEW_SIZE } from "./layout";
import { drawScene, type Scene } from "./map";

/** What a chat app shows of a link. */
export interface Preview {
  kicker: string;
  heading: string;
  lines: string[];
  scene: Scene;
  credit: string | null;
}

const { width, height } = PREVIEW_SIZE;
const MAP_WIDTH = 520;
const TEXT_WIDTH = width - MAP_WIDTH - 2 * 56;
const HEADING = { size: 60, lineHeight: 70, lines: 3 };
const LINE = { size: 31, lineHeight: 48 };
/** In ems. Inter's capitals run near this, and its small letters well under. */
const LETTER_WIDTH = { capital: 0.72, other: 0.56 };

const PICTURE = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="Inter">
<rect width="${width}" height="${height}" fill="#fff"/>
<g transform="translate(${width - MAP_WIDTH})">{{{map}}}</g>
<g transform="translate(56)" fill="#111214">
<text y="92" font-size="28" font-weight="700" fill="#086a8a">{{kicker}}</text>
{{#heading}}<text y="{{y}}" font-size="${HEADING.size}" font-weight="700" letter-spacing="-1.5">{{text}}</text>{{/heading}}
{{#lines}}<text y="{{y}}" font-size="${LINE.size}" fill="#4b5563">{{text}}</text>{{/lines}}
<rect y="532" width="52" height="52" rx="14" fill="#0a7ea4"/>
<svg y="532" width="52" height="52" viewBox="12 12 76 76">${markOn("#0a7ea4")}</svg>
<text x="66" y="569" font-size="32" font-weight="700">Pulse</text>
<text x="${TEXT_WIDTH + 24}" y="566" font-size="13" text-anchor="end" fill="#4b5563">{{credit}}</text>
</g>
</svg>`;

/** Inter has no other scripts, and no emoji. The preview's title, beside the picture, has them. */
const NOT_IN_FONT =
  /[^\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}\u0020-\u007e\u00a0·–—‘’“”©]/gu;

const inFont = (text: string): string => text.replace(NOT_IN_FONT, " ");

/** False for a name that would lose all of its letters. */
export const canDraw = (name: string): boolean =>
  /\p{L}/u.test(inFont(name)) || inFont(name) === name;

const widthOf = (text: string, size: number): number =>
  [...text].reduce(
    (sum, letter) => sum + size * LETTER_WIDTH[/\p{Lu}/u.test(letter) ? "capital" : "other"],
    0
  );

/** Breaks at spaces into at most `count` lines, and cuts short what is still too wide. */
function wrap(text: string, size: number, count = 1): string[] {
  const fits = (line: string) => widthOf(line, size) <= TEXT_WIDTH;
  const lines: string[] = [];
  for (const word of inFont(text).split(" ").filter(Boolean)) {
    const longer = `${lines.at(-1)} ${word}`;
    const staysOnLine = lines.length === count || (lines.length > 0 && fits(longer));
    if (staysOnLine) lines[lines.length - 1] = longer;
    else lines.push(word);
  }
  return lines.map((line) => {
    if (fits(line)) return line;
    while (!fits(`${line}…`)) line = line.slice(0, -1);
    return `${line.trimEnd()}…`;
  });
}

function compose({ kicker, heading, lines, scene, credit }: Preview): string {
  const top = 172;
  const headingLines = wrap(heading, HEADING.size, HEADING.lines);
  const below = top + headingLines.length * HEADING.lineHeight;
  const stack = (texts: string[], from: number, step: number) =>
    texts.map((text, index) => ({ text, y: from + index * step }));
  return fill(PICTURE, {
    kicker: wrap(kicker, LINE.size)[0],
    heading: stack(headingLines, top, HEADING.lineHeight),
    lines: stack(
      lines.flatMap((line) => wrap(line, LINE.size)),
      below,
      LINE.lineHeight
    ),
    map: drawScene({ ...scene, caption: inFont(scene.caption) }, { width: MAP_WIDTH, height }),
    credit,
  });
}

async function rasterise(svg: string): Promise<Buffer> {
  // Imported on first use, since it is large and only chat apps ask for previews.
  const { renderAsync } = await import("@resvg/resvg-js");
  const fontFiles = ["500Medium", "700Bold"].map((weight) =>
    createRequire(import.meta.url).resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`)
  );
  return (await renderAsync(svg, { font: { fontFiles, loadSystemFonts: false } })).asPng();
}

/** Drawing shares Node's four worker threads with compression and name lookups. */
const oneAtATime = pLimit(1);
const MOST_WAITING = 20;
const RETRY_AFTER = 5 * SECOND;

const drawn = new LRUCache<string, Buffer, { preview: Preview; now: number }>({
  max: 100,
  ignoreFetchAbort: true,
  fetchMethod: (_key, _stale, { context: { preview, now } }) => {
    if (oneAtATime.pendingCount < MOST_WAITING)
      return oneAtATime(() => rasterise(compose(preview)));
    const retry_at = isoTime(now + RETRY_AFTER);
    throw new Refusal(429, "rate_limited", "Too many previews are being drawn.", { retry_at });
  },
});

/** As PNG. */
export function drawPreview(preview: Preview, now: number): Promise<Buffer> {
  const { districts: _districts, ...scene } = preview.scene;
  return drawn.forceFetch(JSON.stringify({ ...preview, scene }), { context: { preview, now } });
}
