import { CheckInAnswer, CheckInRequest } from "@pulse/domain/schemas/check-ins";
import { checkIn } from "../services/voting/check-ins";
import type { Routes } from "./api";

export const checkInRoutes: Routes = (api, ctx) => {
  api.post(
    "/checkins",
    {
      config: { access: "identity" },
      schema: {
        summary: "Check in at a venue",
        body: CheckInRequest,
        response: { 200: CheckInAnswer },
      },
    },
    ({ caller, body, network }) => checkIn(ctx, caller, body, network)
  );
};
