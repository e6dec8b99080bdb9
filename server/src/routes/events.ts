import { Done } from "@pulse/domain/schemas/common";
import { ScreenView } from "@pulse/domain/schemas/events";
import { countScreenView } from "../services/operations/screen-views";
import type { Routes } from "./api";

export const eventRoutes: Routes = (api, ctx) => {
  api.post(
    "/events",
    {
      config: { access: "public" },
      schema: {
        summary: "Count a screen view",
        body: ScreenView,
        response: { 200: Done },
      },
    },
    ({ body }) => countScreenView(ctx, body.screen)
  );
};
