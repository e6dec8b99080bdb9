// Safari erases a site's storage after a week without a visit, but not the cookies that its server set.
import { DAY, SECOND } from "@pulse/domain/rules/time";
import { Done } from "@pulse/domain/schemas/common";
import { RESUMABLE_COOKIE } from "@pulse/domain/schemas/headers";
import { SessionAnswer } from "@pulse/domain/schemas/profile";
import { parse, serialize } from "cookie";
import { resumeSession } from "../services/accounts/sessions";
import { unauthorized } from "../services/refusal";
import type { Routes } from "./api";

const PATH = "/auth/resume";
const SESSION_COOKIE = "pulse_session";
/** The most that browsers allow. */
const LIFETIME = 400 * DAY;

export const resumeRoutes: Routes = (api, ctx) => {
  api.put(
    PATH,
    {
      config: { access: "identity" },
      schema: { summary: "Keep this session in the browser's cookies", response: { 200: Done } },
    },
    async ({ token, origin }, reply): Promise<Done> => {
      const secure = origin.startsWith("https:");
      const shared = { maxAge: LIFETIME / SECOND, sameSite: "strict", secure } as const;
      reply.header("set-cookie", [
        serialize(SESSION_COOKIE, token, { ...shared, path: PATH, httpOnly: true }),
        serialize(RESUMABLE_COOKIE, "1", { ...shared, path: "/app" }),
      ]);
      return { ok: true };
    }
  );

  api.post(
    PATH,
    {
      config: { access: "public" },
      schema: {
        summary: "The session that the browser's cookies hold",
        response: { 200: SessionAnswer },
      },
    },
    async ({ headers }) => {
      const token = parse(headers.cookie ?? "")[SESSION_COOKIE];
      if (!token) throw unauthorized();
      return resumeSession(ctx, token);
    }
  );
};
