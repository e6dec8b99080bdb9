import { SECOND } from "@pulse/domain/rules/time";
import type { Reason } from "@pulse/domain/schemas/refusals";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { DatabaseUnavailable } from "../infrastructure/database/database";
import { refuseWithPage } from "../routes/pages";
import type { Context } from "../services/context";
import { Refusal, unavailable } from "../services/refusal";

const REASONS: Record<number, Reason> = {
  404: "not_found",
  413: "too_large",
  415: "unsupported_media_type",
};

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseUnavailable) return unavailable();
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll("/", ".") || undefined;
    const message = `${field ?? error.validationContext}: ${issue.message}`;
    return new Refusal(400, "invalid_request", message, { field });
  }
  const status = error.statusCode ?? 500;
  return status < 500
    ? new Refusal(status, REASONS[status] ?? "invalid_request", error.message)
    : new Refusal(500, "internal_error", "Something went wrong on the server.");
}

/** Logs the route's pattern and never its URL, which may hold a position or a share token. */
export function answerError(
  ctx: Context,
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply
): FastifyReply {
  const { status, body } = asRefusal(error);
  if (status >= 500) {
    const route = request.routeOptions.url;
    ctx.log.error({ err: error, method: request.method, route, status }, "request failed");
  }
  if (status === 429 && body.retry_at) {
    reply.header("retry-after", Math.ceil((Date.parse(body.retry_at) - ctx.clock.now()) / SECOND));
  }
  return (
    refuseWithPage(request, reply, status) ??
    reply.status(status).type("application/json; charset=utf-8").send(JSON.stringify(body))
  );
}
