import { ExportAnswer } from "@pulse/domain/schemas/export";
import { AnonymousRequest, Profile, SessionAnswer } from "@pulse/domain/schemas/profile";
import { exportUser } from "../services/accounts/export";
import { startAnonymously } from "../services/accounts/sessions";
import { profileOf } from "../services/accounts/users";
import type { Routes } from "./api";

export const identityRoutes: Routes = (api, ctx) => {
  api.post(
    "/auth/anonymous",
    {
      config: { access: "public" },
      schema: {
        summary: "Start a new anonymous identity",
        body: AnonymousRequest,
        response: { 200: SessionAnswer },
      },
    },
    ({ body, network }) => startAnonymously(ctx, body.install_id, network)
  );

  api.get(
    "/me",
    {
      config: { access: "identity" },
      schema: {
        summary: "My profile",
        response: { 200: Profile },
      },
    },
    ({ caller }) => profileOf(ctx, caller)
  );

  api.get(
    "/me/export",
    {
      config: { access: "identity" },
      schema: {
        summary: "All that is stored about me",
        response: { 200: ExportAnswer },
      },
    },
    ({ caller }) => exportUser(ctx, caller)
  );
};
