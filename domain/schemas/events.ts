import { z } from "zod";
import { COUNTED_SCREENS } from "../rules/screens";

export const ScreenView = z.object({
  screen: z.enum(COUNTED_SCREENS),
  session_id: z.string().regex(/^[\w-]{1,64}$/),
});
export type ScreenView = z.infer<typeof ScreenView>;
