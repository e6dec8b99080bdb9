import type { LengthRange } from "./limits";

export const DETAIL_LENGTHS = {
  address: { min: 1, max: 120 },
  neighbourhood: { min: 1, max: 60 },
  branch: { min: 1, max: 60 },
  opening_hours: { min: 1, max: 255 },
  website: { min: 1, max: 300 },
} as const satisfies Record<string, LengthRange>;

/** A named host with no user or password before it, since every visitor is given the link. */
const WEB_LINK =
  /^https?:\/\/(?:[\p{L}\p{N}_-]+\.)+\p{L}[\p{L}\p{N}-]+(?::\d{1,5})?(?:[/?#][^\s\p{C}<>"\\]*)?$/iu;

/** The http(s) link that a person means, who may leave out the https://. Nothing if it is none. */
export function websiteLink(typed: string): string | undefined {
  const text = typed.trim();
  const link = /^https?:\/\//i.test(text)
    ? text.replace(/^https?/i, (scheme) => scheme.toLowerCase())
    : `https://${text}`;
  return link.length <= DETAIL_LENGTHS.website.max && WEB_LINK.test(link) ? link : undefined;
}
