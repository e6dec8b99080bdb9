import { HOUR } from "@pulse/domain/rules/time";
import type { Role } from "@pulse/domain/schemas/profile";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { networkOf, type Network } from "../infrastructure/network";
import type { Context } from "../services/context";
import { Refusal, unauthorized } from "../services/refusal";
import { countRequest } from "../services/request-limits";
import { findCaller, type Caller } from "../services/sessions";

interface Rule {
  token: "ignored" | "optional" | "required";
  role?: Role;
  /** The sign-in must be no older than this. */
  signedInWithin?: number;
}

const ACCESS_RULES = {
  public: { token: "ignored" },
  /** Open to all, and more personal with a token. */
  optional: { token: "optional" },
  identity: { token: "required" },
  curator: { token: "required", role: "curator" },
  reviewer: { token: "required", role: "reviewer", signedInWithin: 12 * HOUR },
} as const satisfies Record<string, Rule>;

export type Access = keyof typeof ACCESS_RULES;

declare module "fastify" {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set under every rule that requires a token. */
    caller: Caller;
    /** The caller under the `optional` rule. */
    maybeCaller: Caller | undefined;
    network: Network;
  }
}

async function admit(ctx: Context, request: FastifyRequest, rule: Rule): Promise<void> {
  const { authorization } = request.headers;
  if (rule.token === "ignored" || (rule.token === "optional" && !authorization)) return;

  const token = /^Bearer +(\S+)$/i.exec(authorization ?? "")?.[1];
  const caller = token && (await findCaller(ctx, token));
  if (!caller) throw unauthorized();
  await countRequest(ctx, `user ${caller.key}`, ctx.settings.REQUESTS_PER_IDENTITY_MINUTE);
  if (rule.role && caller.role !== rule.role) {
    throw new Refusal(403, "forbidden", `Only a ${rule.role} may do this.`);
  }
  if (rule.signedInWithin && ctx.clock.now() - caller.signedInAt > rule.signedInWithin) {
    throw new Refusal(401, "sign_in_again", "Sign in again to go on reviewing.");
  }
  request.caller = request.maybeCaller = caller;
}

/** Checks access before the body is read. A route that names no rule stops the server from starting. */
export function guardRoutes(app: FastifyInstance, ctx: Context): void {
  app.decorateRequest("caller");
  app.decorateRequest("maybeCaller");
  app.decorateRequest("network");

  app.addHook("onRoute", (route) => {
    const access = route.config?.access;
    if (!access) throw new Error(`${route.method} ${route.url} names no access rule.`);
    const { token } = ACCESS_RULES[access];
    const security = { ignored: [], optional: [{}, { bearer: [] }], required: [{ bearer: [] }] };
    route.schema = Object.assign({ security: security[token], "x-access": access }, route.schema);
  });

  app.addHook("onRequest", async (request) => {
    request.network = networkOf(request.ip);
    const limit = ctx.settings.REQUESTS_PER_ADDRESS_MINUTE;
    await countRequest(ctx, `network ${request.network.name}`, limit);
    // Only the handler for unknown paths has no rule.
    await admit(ctx, request, ACCESS_RULES[request.routeOptions.config.access ?? "public"]);
  });
}
