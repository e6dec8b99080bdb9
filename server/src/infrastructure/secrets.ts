import { createHmac, hash, randomBytes } from "node:crypto";

export function randomToken(): string {
  return randomBytes(32).toString("base64url");
}

/** Tokens are stored only in this form, so that a copy of the database signs nobody in. */
export function hashToken(token: string): string {
  return hash("sha256", token, "base64url");
}

/** For values too few to hide behind a plain hash, such as network addresses. */
export function keyedHash(secret: string, value: string): string {
  return createHmac("sha256", secret).update(value).digest("base64url").slice(0, 22);
}
