import { MINUTE, SECOND } from "@pulse/domain/rules/time";
import { DATABASE_HEADER } from "@pulse/domain/schemas/headers";
import { create, isAxiosError, type AxiosRequestConfig } from "axios";
import { i18n } from "@/i18n";
import { API_URL } from "./address";
import { resultOf, type Failure, type Result } from "./result";

const TIMEOUT = 10 * SECOND;
const RETRIES = 2;

export const http = create({
  baseURL: API_URL,
  timeout: TIMEOUT,
  validateStatus: null,
  // There are no cookies, and looking for one makes each request wait behind whatever renders next.
  withXSRFToken: false,
  transitional: { clarifyTimeoutError: true },
});

export interface Credentials {
  databaseId?: string;
  token?: string;
}

/** What every exchange tells the app, beside its result. */
export interface Listener {
  onDate?: (serverDate: number, sentAt: number) => void;
  /** The call resolves after this does. */
  onOutcome?: (failure: Failure | null, sent: Credentials, method: string) => void | Promise<void>;
}

interface Options extends Listener {
  /** For writes that carry no action id. Each is given a minute instead, which a photo may need. */
  neverRepeatsWrites?: boolean;
  /** For when there is nothing to show meanwhile: one try, over before the usual timeout. */
  isImpatient?: boolean;
}

async function exchange<T>(config: AxiosRequestConfig, options: Options): Promise<Result<T>> {
  const isOnce = options.neverRepeatsWrites && config.method !== "GET";
  const timeout = isOnce ? MINUTE : options.isImpatient ? TIMEOUT - SECOND : TIMEOUT;
  for (let attempt = 0; ; attempt++) {
    const sentAt = Date.now();
    try {
      const { status, headers, data } = await http.request({ ...config, timeout });
      // An answer that may have come out of a cache carries the time it was first given.
      const isCacheable = /max-age=[1-9]/.test(String(headers["cache-control"]));
      if (!isCacheable) options.onDate?.(Date.parse(headers.date), sentAt);
      return resultOf(status, data);
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      // React Native on Android reports its timeouts as plain network errors.
      const hasTimedOut = error.code === "ETIMEDOUT" || Date.now() - sentAt >= timeout;
      // One dropped read is no reason to say "offline". Writes have the outbox and their buttons.
      const isFirstRead = config.method === "GET" && attempt === 0;
      const isWorthAnother = hasTimedOut ? !options.isImpatient : isFirstRead;
      if (!isOnce && attempt < RETRIES && isWorthAnother) continue;
      return { ok: false, failure: { kind: "unreachable", hasTimedOut } };
    }
  }
}

type Call = <T>(url: string, content?: object) => Promise<Result<T>>;

export interface Client extends Record<"get" | "post" | "put" | "patch" | "delete", Call> {
  /** Without the token, for routes that answer everyone alike. They outlive a session. */
  getOpenly: Call;
  postOpenly: Call;
  /** The same client, with `isImpatient`. */
  impatient: () => Client;
}

/** Calls the server as one identity, or as nobody. A failure is a result, not an exception. */
export function createClient(credentials: Credentials, options: Options = {}): Client {
  const call =
    (method: string, part: "params" | "data", sender = credentials) =>
    async <T>(url: string, content?: object): Promise<Result<T>> => {
      const sent = { ...sender };
      const headers = {
        "Accept-Language": i18n.language,
        Authorization: sent.token ? `Bearer ${sent.token}` : null,
        [DATABASE_HEADER]: sent.databaseId ?? null,
        // Left alone, axios labels an empty body as a form.
        ...(!(part === "data" && content) && { "Content-Type": null }),
        ...(content instanceof Blob && { "Content-Type": content.type }),
      };
      const result = await exchange<T>({ method, url, headers, [part]: content }, options);
      await options.onOutcome?.(result.ok ? null : result.failure, sent, method);
      return result;
    };
  const { databaseId } = credentials;
  return {
    get: call("GET", "params"),
    post: call("POST", "data"),
    put: call("PUT", "data"),
    patch: call("PATCH", "data"),
    delete: call("DELETE", "params"),
    getOpenly: call("GET", "params", { databaseId }),
    postOpenly: call("POST", "data", { databaseId }),
    impatient: () => createClient(credentials, { ...options, isImpatient: true }),
  };
}
