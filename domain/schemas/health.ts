import type { z } from "zod";
import { Done, Time } from "./common";

export const HealthAnswer = Done.extend({
  computed_at: Time.nullable().describe("When the ranking was last recomputed"),
});
export type HealthAnswer = z.infer<typeof HealthAnswer>;
