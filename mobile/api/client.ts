import { SECOND } from "@pulse/domain/rules/time";
import { DATABASE_HEADER } from "@pulse/domain/schemas/headers";
import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from "axios";
import { i18n } from "@/i18n";
import { correctClock } from "@/services/clock";
import { reportReachable } from "@/services/connectivity";
import { createSignal } from "@/services/signal";
import { API_URL } from "./address";
import { resultOf, type Result } from "./result";

export { photoUrl } from "./address";
export { reasonOf, type Failure, type Result } from "./result";

const TIMEOUT = 10 * SECOND;
const RETRIES = 2;

export const http = create({
  baseURL: API_URL,
  timeout: TIMEOUT,
  validateStatus: null,
  transitional: { clarifyTimeoutError: true },
});

export interface Credentials {
  databaseId: string | null;
  token: string | null;
}

export const NO_CREDENTIALS: Credentials = { databaseId: null, token: null };
let current = NO_CREDENTIALS;

export function setCredentials(credentials: Credentials): void {
  current = credentials;
}

export const tokenRejected = createSignal();
export const databaseReplaced = createSignal();

export interface RequestOptions {
  query?: object;
  body?: unknown;
  headers?: Record<string, string>;
  /** Replaces parts of the app's own credentials: `{ token: null }` sends no token. */
  credentials?: Partial<Credentials>;
}

async function exchange(config: AxiosRequestConfig): Promise<AxiosResponse | null> {
  for (let attempt = 0; attempt <= RETRIES; attempt++) {
    const sentAt = Date.now();
    try {
      const response = await http.request(config);
      // An answer that may have come out of a cache carries the time it was first given.
      const isCacheable = /max-age=[1-9]/.test(String(response.headers["cache-control"]));
      if (!isCacheable) correctClock(Date.parse(response.headers.date), sentAt);
      return response;
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      // React Native on Android reports its timeouts as plain network errors.
      const hasTimedOut = error.code === "ETIMEDOUT" || Date.now() - sentAt >= TIMEOUT;
      // One dropped read is no reason to say "offline". Writes have their own queues and buttons.
      const isFirstRead = config.method === "GET" && attempt === 0;
      if (!hasTimedOut && !isFirstRead) break;
    }
  }
  return null;
}

/** Every call to the server. A failure is a result, not an exception. */
export async function request<T>(
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE",
  path: string,
  { query, body, headers, credentials }: RequestOptions = {}
): Promise<Result<T>> {
  const sent = { ...current, ...credentials };
  const response = await exchange({
    method,
    url: path,
    params: query,
    data: body,
    headers: {
      "Accept-Language": i18n.language,
      Authorization: sent.token && `Bearer ${sent.token}`,
      [DATABASE_HEADER]: sent.databaseId,
      // Left alone, axios labels an empty body as a form.
      ...(body === undefined && { "Content-Type": null }),
      ...headers,
    },
  });
  const result: Result<T> = response
    ? resultOf(response.status, response.data)
    : { ok: false, failure: { kind: "unreachable" } };
  const kind = result.ok ? null : result.failure.kind;
  reportReachable(kind !== "unreachable");

  const now = { ...current, ...credentials };
  if (now.token !== sent.token || now.databaseId !== sent.databaseId) {
    return { ok: false, failure: { kind: "superseded" } };
  }
  if (kind === "superseded") databaseReplaced.emit();
  if (kind === "unauthorized" && sent.token && sent.token === current.token) tokenRejected.emit();
  return result;
}

/** For routes that answer everyone alike: they keep working when a token no longer does. */
export function publicGet<T>(path: string, query?: object): Promise<Result<T>> {
  return request("GET", path, { query, credentials: { token: null } });
}
