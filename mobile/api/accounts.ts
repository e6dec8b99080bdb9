import type { EmailVerifyAnswer, SignedIn } from "@pulse/domain/schemas/accounts";
import type { Done } from "@pulse/domain/schemas/common";
import type { SessionAnswer } from "@pulse/domain/schemas/profile";
import { request, type Result } from "./client";

export function requestCode(email: string): Promise<Result<Done>> {
  return request("POST", "/auth/email/start", { body: { email }, credentials: { token: null } });
}

/** As the device's identity, which gets linked or is offered a merge. */
export function verifyCode(
  email: string,
  code: string
): Promise<Result<Exclude<EmailVerifyAnswer, SignedIn>>> {
  return request("POST", "/auth/email/verify", { body: { email, code } });
}

/** With no identity: opens a session of the address's account, or is refused with `no_account`. */
export function signInByCode(email: string, code: string): Promise<Result<SignedIn>> {
  return request("POST", "/auth/email/verify", {
    body: { email, code },
    credentials: { token: null },
  });
}

export function requestMerge(mergeToken: string): Promise<Result<SessionAnswer>> {
  return request("POST", "/auth/merge", { body: { merge_token: mergeToken } });
}

export function revokeSession(): Promise<Result<Done>> {
  return request("POST", "/auth/signout");
}

export function deleteMe(): Promise<Result<Done>> {
  return request("DELETE", "/me");
}
