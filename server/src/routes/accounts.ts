import {
  EmailStartRequest,
  EmailVerifyAnswer,
  EmailVerifyRequest,
  MergeRequest,
} from "@pulse/domain/schemas/accounts";
import { Done } from "@pulse/domain/schemas/common";
import { SessionAnswer } from "@pulse/domain/schemas/profile";
import { signOut } from "../services/accounts/accounts";
import { sendCode } from "../services/accounts/codes";
import { deleteUser } from "../services/accounts/deletion";
import { redeemMergeToken } from "../services/accounts/merge-tokens";
import { verifyEmail } from "../services/accounts/verify";
import { readersLanguage } from "../services/language";
import type { Routes } from "./api";

export const accountRoutes: Routes = (api, ctx) => {
  api.post(
    "/auth/email/start",
    {
      config: { access: "public" },
      schema: {
        summary: "Mail a one-time code",
        body: EmailStartRequest,
        response: { 200: Done },
      },
    },
    ({ body, network, headers }) =>
      sendCode(ctx, body.email, network, readersLanguage(headers["accept-language"]))
  );

  api.post(
    "/auth/email/verify",
    {
      config: { access: "optional" },
      schema: {
        summary: "Link an address by its code, or with no token, sign in",
        body: EmailVerifyRequest,
        response: { 200: EmailVerifyAnswer },
      },
    },
    ({ maybeCaller, body }) => verifyEmail(ctx, maybeCaller, body)
  );

  api.post(
    "/auth/merge",
    {
      config: { access: "merging" },
      schema: {
        summary: "Merge my anonymous identity into my account",
        body: MergeRequest,
        response: { 200: SessionAnswer },
      },
    },
    ({ tokenHash, body }) => redeemMergeToken(ctx, tokenHash, body.merge_token)
  );

  api.post(
    "/auth/signout",
    {
      config: { access: "identity" },
      schema: { summary: "Revoke this session", response: { 200: Done } },
    },
    ({ caller }) => signOut(ctx, caller)
  );

  api.delete(
    "/me",
    {
      config: { access: "deleting" },
      schema: { summary: "Delete all that is stored about me", response: { 200: Done } },
    },
    async ({ maybeCaller }): Promise<Done> =>
      maybeCaller ? deleteUser(ctx, maybeCaller) : { ok: true }
  );
};
