import type { ReviewAction } from "@pulse/domain/rules/review";
import { Done } from "@pulse/domain/schemas/common";
import type { FastifySchema } from "fastify";
import type { ReviewContext } from "../../services/review/review-context";
import type { Api } from "../api";

declare module "fastify" {
  interface FastifyContextConfig {
    /** The name under which a reviewer's write is logged. */
    action?: ReviewAction;
  }
  interface FastifyRequest {
    /** Set on the routes under /review. */
    review: ReviewContext;
  }
}

/** These are not given `Context`, and so reach the database only through `request.review`. */
export type ReviewRoutes = (api: Api) => void | Promise<void>;

export const reading = <Schema extends FastifySchema>(schema: Schema) =>
  ({ config: { access: "reviewer" }, schema }) as const;

export const writing = <Schema extends FastifySchema>(action: ReviewAction, schema: Schema) =>
  ({ config: { access: "reviewer", action }, schema }) as const;

/** For writes that have nothing to report. */
export const DONE = { 200: Done };
export const done = (): Done => ({ ok: true });
