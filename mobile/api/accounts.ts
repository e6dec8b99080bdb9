import type { EmailVerifyAnswer, SignedIn } from "@pulse/domain/schemas/accounts";
import type { Done } from "@pulse/domain/schemas/common";
import type { ExportAnswer } from "@pulse/domain/schemas/export";
import type { Profile, SessionAnswer } from "@pulse/domain/schemas/profile";
import type { Client } from "./client";

export const createIdentity = (api: Client, install_id: string) =>
  api.postOpenly<SessionAnswer>("/auth/anonymous", { install_id });

/** Has the server keep this session in the browser's cookies. */
export const keepSession = (api: Client) => api.put<Done>("/auth/resume");

export const resumeSession = (api: Client) => api.postOpenly<SessionAnswer>("/auth/resume");

export const fetchProfile = (api: Client) => api.get<Profile>("/me");

export const fetchExport = (api: Client) => api.get<ExportAnswer>("/me/export");

export const requestCode = (api: Client, email: string) =>
  api.postOpenly<Done>("/auth/email/start", { email });

/** As the device's identity, which is offered a merge, or with `link` gets linked. */
export const verifyCode = (api: Client, email: string, code: string, link: boolean) =>
  api.post<Exclude<EmailVerifyAnswer, SignedIn>>("/auth/email/verify", { email, code, link });

/** With no identity: opens a session of the address's account, or is refused with `no_account`. */
export const signInByCode = (api: Client, email: string, code: string) =>
  api.postOpenly<SignedIn>("/auth/email/verify", { email, code });

export const requestMerge = (api: Client, merge_token: string) =>
  api.post<SessionAnswer>("/auth/merge", { merge_token });

export const revokeSession = (api: Client) => api.post<Done>("/auth/signout");

export const deleteMe = (api: Client) => api.delete<Done>("/me");
