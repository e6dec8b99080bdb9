import {
  EmailStartRequest,
  EmailVerifyAnswer,
  EmailVerifyRequest,
  MergeRequest,
} from "@pulse/domain/schemas/accounts";
import { Done } from "@pulse/domain/schemas/common";
import { SessionAnswer } from "@pulse/domain/schemas/profile";
import type { FastifyRequest } from "fastify";
import Negotiator from "negotiator";
import { deleteUser, signOut } from "../services/accounts/accounts";
import { MAIL_LANGUAGES, type MailLanguage } from "../services/accounts/code-mail";
import { sendCode } from "../services/accounts/codes";
import { mayAskToMerge, redeemMergeToken } from "../services/accounts/merge-tokens";
import { verifyEmail } from "../services/accounts/verify";
import { unauthorized } from "../services/refusal";
import type { Routes } from "./api";

const languageOf = (request: FastifyRequest): MailLanguage =>
  (new Negotiator(request).language(MAIL_LANGUAGES) as MailLanguage | undefined) ?? "en";

const bearerOf = ({ headers }: FastifyRequest): string =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? "")?.[1] ?? "";

/** How the OpenAPI document describes a route that needs a token. */
const NEEDS_TOKEN = { security: [{ bearer: [] }], "x-access": "identity" };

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
    (request) => sendCode(ctx, request.body.email, request.network, languageOf(request))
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
      // The token is checked here, since a retry carries the one that the merge itself has revoked.
      config: { access: "public" },
      onRequest: async (request) => {
        if (!(await mayAskToMerge(ctx, bearerOf(request)))) throw unauthorized();
      },
      schema: {
        ...NEEDS_TOKEN,
        summary: "Merge my anonymous identity into my account",
        body: MergeRequest,
        response: { 200: SessionAnswer },
      },
    },
    (request) => redeemMergeToken(ctx, bearerOf(request), request.body.merge_token)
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
      config: { access: "identity" },
      schema: { summary: "Delete all that is stored about me", response: { 200: Done } },
    },
    ({ caller }) => deleteUser(ctx, caller)
  );
};
