import { QueryClient } from "@tanstack/react-query";
import { createClient } from "@/api/client";
import { reasonOf, type Result } from "@/api/result";
import { reviewCalls } from "@/api/review";
import { createDevice } from "@/data/device";
import { addStrings, i18n } from "@/i18n";
import { failureText } from "@/i18n/failureText";
import { STRINGS } from "../strings";
import { createSession } from "./session";

/** Wires all that the admin shares: its strings, session, calls and cached reads. */
export function createAdmin() {
  addStrings("admin", STRINGS);
  const device = createDevice();
  const session = createSession(device);
  // Reviewers act on what they see, so no page opens on a copy from an earlier visit.
  const queries = new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: 0, networkMode: "always" },
      mutations: { networkMode: "always" },
    },
  });
  const reload = () => queries.invalidateQueries();
  const credentials = {
    // Read at each call, so that a form which is open outlives signing in again.
    get token() {
      return session.state.getState().token ?? undefined;
    },
  };
  const client = createClient(credentials, {
    neverRepeatsWrites: true,
    async onOutcome(failure, { token }, method) {
      const reason = failure && (reasonOf(failure) ?? failure.kind);
      if (reason === "unauthorized" || reason === "forbidden") return session.end(token);
      if (method === "GET") return;
      // After a failure too: another reviewer may have come first, or only the answer been lost.
      const reloaded = reload();
      if (reason !== "unreachable") await reloaded;
    },
  });
  session.state.subscribe(({ token }, before) => {
    if (token && token !== before.token) void reload();
  });

  return {
    device,
    session,
    queries,
    reload,
    api: reviewCalls(client),

    async start(): Promise<void> {
      await device.load();
      await session.start();
    },

    /** Says how a write went. `describe` may have more to say than "Saved". */
    announce<T>(result: Result<T>, describe?: (answer: T) => string | undefined): void {
      const text = result.ok
        ? (describe?.(result.data) ?? i18n.t("admin.form.saved"))
        : failureText(result.failure);
      device.notify({
        key: "admin.form.outcome",
        values: { text },
        tone: result.ok ? "success" : "error",
      });
    },
  };
}

export type Admin = ReturnType<typeof createAdmin>;
