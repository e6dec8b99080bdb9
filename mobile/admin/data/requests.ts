import { MINUTE, SECOND } from "@pulse/domain/rules/time";
import type { AxiosRequestConfig } from "axios";
import { create } from "zustand";
import { http, reasonOf, type Failure, type Result } from "@/api/client";
import { resultOf } from "@/api/result";
import { SIGNED_OUT, useAdminSession } from "./session";

const UNREACHABLE = { ok: false, failure: { kind: "unreachable" } } as const;

/** Unlike the app's client, it never repeats a request: these writes carry no action id. */
async function send<T>(
  config: AxiosRequestConfig,
  token = useAdminSession.getState().token
): Promise<Result<T>> {
  const headers = {
    Authorization: token && `Bearer ${token}`,
    // Left alone, axios labels an empty body as a form.
    ...(config.data === undefined && { "Content-Type": null }),
    ...config.headers,
  };
  const result = await http.request({ timeout: 30 * SECOND, ...config, headers }).then(
    ({ status, data }) => resultOf<T>(status, data),
    () => UNREACHABLE
  );
  const isShutOut =
    !result.ok &&
    (result.failure.kind === "unauthorized" || reasonOf(result.failure) === "forbidden");
  if (isShutOut && token === useAdminSession.getState().token) {
    void useAdminSession.update(() => ({ hasEnded: true }));
  }
  return result;
}

/** Rises whenever what is on screen may be out of date. */
export const useChanges = create(() => 0);
export const reloadAll = (): void => useChanges.setState((count) => count + 1, true);

export const read = <T>(url: string): Promise<Result<T>> => send({ url });

/** Null when the write went through. */
export type Outcome = Promise<Failure | null>;

/** Reloads after a refusal too, which often means that another reviewer came first. */
async function write(config: AxiosRequestConfig): Outcome {
  const result = await send({ ...config, url: `/review${config.url}` });
  if (result.ok || result.failure.kind === "refused") reloadAll();
  return result.ok ? null : result.failure;
}

export const review = {
  post: (url: string, data?: object) => write({ method: "POST", url, data }),
  put: (url: string, data: object) => write({ method: "PUT", url, data }),
  patch: (url: string, data: object) => write({ method: "PATCH", url, data }),
  delete: (url: string, params?: object) => write({ method: "DELETE", url, params }),
  upload: (url: string, data: File) =>
    write({ method: "POST", url, data, headers: { "Content-Type": data.type }, timeout: MINUTE }),
};

export async function revokeToken(token: string | null): Promise<void> {
  await send({ method: "POST", url: "/auth/signout" }, token);
}

export function signOut(): void {
  const { token } = useAdminSession.getState();
  void useAdminSession.update(() => SIGNED_OUT);
  void revokeToken(token);
}
