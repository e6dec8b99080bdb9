import type { Reason, Refusal } from "@pulse/domain/schemas/refusals";

export type Failure =
  /** No answer came, or what answered was not the server (a hotel's sign-in page, say). */
  | { kind: "unreachable"; hasTimedOut?: boolean }
  | { kind: "unauthorized" }
  /** The address now serves another database. */
  | { kind: "superseded" }
  | { kind: "rate_limited"; refusal: Refusal }
  | { kind: "server_error"; refusal: Refusal | null }
  | { kind: "refused"; status: number; refusal: Refusal };

export type Result<T> = { ok: true; data: T } | { ok: false; failure: Failure };

/** The server's stable word for a failure, if it gave one. */
export function reasonOf(failure: Failure): Reason | undefined {
  return "refusal" in failure ? failure.refusal?.reason : undefined;
}

/** A failure in the form that TanStack Query expects of a read: thrown. */
export class RequestFailed extends Error {
  readonly failure: Failure;

  constructor(failure: Failure) {
    super(failure.kind);
    this.failure = failure;
  }
}

export function dataOf<T>(result: Result<T>): T {
  if (!result.ok) throw new RequestFailed(result.failure);
  return result.data;
}

const isJson = (body: unknown): body is object => typeof body === "object" && body !== null;
const isRefusal = (body: unknown): body is Refusal => isJson(body) && "reason" in body;

export function resultOf<T>(status: number, body: unknown): Result<T> {
  if (status < 300 && isJson(body)) return { ok: true, data: body as T };
  return { ok: false, failure: failureOf(status, isRefusal(body) ? body : null) };
}

function failureOf(status: number, refusal: Refusal | null): Failure {
  if (status >= 500) return { kind: "server_error", refusal };
  if (!refusal) return { kind: "unreachable" };
  if (status === 401) return { kind: "unauthorized" };
  if (status === 429) return { kind: "rate_limited", refusal };
  if (refusal.reason === "other_database") return { kind: "superseded" };
  return { kind: "refused", status, refusal };
}
