import { z } from "zod";
import { MAX_PHOTOS_PER_VENUE } from "@pulse/domain/rules/limits";

const MAX_URL_LENGTH = 2000;
const PhotoUrl = z
  .url({ protocol: /^https?$/ })
  .max(MAX_URL_LENGTH)
  // Every visitor is given the address, so it may hold no user name or password.
  .regex(/^https?:\/\/[^/@\p{Cc}]+(\/\P{Cc}*)?$/iu);
const PhotoUrls = z.array(PhotoUrl).max(MAX_PHOTOS_PER_VENUE);

/** A comma or semicolon may be part of an address, so it parts two only before a new one. */
const BETWEEN_URLS = /[,;]?[\s|]+|[,;](?=https?:)/i;

/** Phones and the web app load images over https only. */
const secured = (url: string): string => url.replace(/^http:\/\/([^/:]*)(?::80\b)?/i, "https://$1");

/** Nothing when any of the addresses is unusable. */
export function parsePhotoUrls(cell = ""): string[] | undefined {
  const urls = [...new Set(cell.split(BETWEEN_URLS).filter(Boolean).map(secured))];
  return urls.length === 0 ? urls : PhotoUrls.safeParse(urls).data;
}
