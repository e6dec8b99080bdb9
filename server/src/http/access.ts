import { HOUR } from "@pulse/domain/rules/time";
import type { Role } from "@pulse/domain/schemas/profile";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { networkOf, type Network } from "../infrastructure/network";
import { hashToken } from "../infrastructure/secrets";
import { wasEndedByDeletion } from "../services/accounts/deletion";
import { wasEndedByMerge } from "../services/accounts/merge-tokens";
import type { Context } from "../services/context";
import { forbidden, Refusal, unauthorized } from "../services/refusal";
import { countRequest } from "../services/fraud/request-limits";
import { findCaller, type Caller } from "../services/accounts/sessions";

interface Rule {
  token: "ignored" | "optional" | "required";
  role?: Role;
  /** The sign-in must be no older than this. */
  signedInWithin?: number;
  /** Also lets in a token that this very route has revoked, to retry after a lost answer. */
  orRetry?: (ctx: Context, tokenHash: string) => Promise<boolean>;
}

const ACCESS_RULES = {
  public: { token: "ignored" },
  /** Open to all, and more personal with a token. */
  optional: { token: "optional" },
  identity: { token: "required" },
  merging: { token: "required", orRetry: wasEndedByMerge },
  deleting: { token: "required", orRetry: wasEndedByDeletion },
  curator: { token: "required", role: "curator" },
  reviewer: { token: "required", role: "reviewer", signedInWithin: 12 * HOUR },
} as const satisfies Record<string, Rule>;

export type Access = keyof typeof ACCESS_RULES;

declare module "fastify" {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set under every rule that requires a token and takes no retry. */
    caller: Caller;
    /** The caller under the other rules, if there is one. */
    maybeCaller: Caller | undefined;
    /** These two are set under every rule that requires a token. */
    token: string;
    tokenHash: string;
    network: Network;
  }
}

async function admit(ctx: Context, request: FastifyRequest, rule: Rule): Promise<void> {
  const { authorization } = request.headers;
  if (rule.token === "ignored" || (rule.token === "optional" && !authorization)) return;

  const token = /^Bearer +(\S+)$/i.exec(authorization ?? "")?.[1];
  if (!token) throw unauthorized();
  request.token = token;
  request.tokenHash = hashToken(token);
  const caller = await findCaller(ctx, request.tokenHash);
  if (!caller) {
    if (await rule.orRetry?.(ctx, request.tokenHash)) return;
    throw unauthorized();
  }
  await countRequest(ctx, `user ${caller.key}`, ctx.settings.REQUESTS_PER_IDENTITY_MINUTE);
  if (rule.role && caller.role !== rule.role) throw forbidden(rule.role);
  if (rule.signedInWithin && ctx.clock.now() - caller.signedInAt > rule.signedInWithin) {
    throw new Refusal(401, "sign_in_again", "Sign in again to go on reviewing.");
  }
  request.caller = request.maybeCaller = caller;
}

/** Checks access before the body is read. A route that names no rule stops the server from starting. */
export function guardRoutes(app: FastifyInstance, ctx: Context): void {
  app.decorateRequest("caller");
  app.decorateRequest("maybeCaller");
  app.decorateRequest("token");
  app.decorateRequest("tokenHash");
  app.decorateRequest("network");

  app.addHook("onRoute", (route) => {
    const access = route.config?.access;
    if (!access) throw new Error(`${route.method} ${route.url} names no access rule.`);
    const { token } = ACCESS_RULES[access];
    const security = { ignored: [], optional: [{}, { bearer: [] }], required: [{ bearer: [] }] };
    route.schema = Object.assign({}, route.schema, {
      security: security[token],
      "x-access": access,
    });
  });

  app.addHook("onRequest", async (request) => {
    request.network = networkOf(request.ip);
    const limit = ctx.settings.REQUESTS_PER_ADDRESS_MINUTE;
    await countRequest(ctx, `network ${request.network.name}`, limit);
    // Only the handler for unknown paths has no rule.
    await admit(ctx, request, ACCESS_RULES[request.routeOptions.config.access ?? "public"]);
  });
}
