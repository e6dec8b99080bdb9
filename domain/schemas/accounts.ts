import { z } from "zod";
import { CODE, CODE_PATTERN, EMAIL_PATTERN, MAX_EMAIL_LENGTH } from "../rules/codes";
import { ProfileAnswer, SessionAnswer } from "./profile";

export const Email = z
  .string()
  .trim()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .regex(EMAIL_PATTERN, "must be an e-mail address");

export const EmailStartRequest = z.object({ email: Email });
export type EmailStartRequest = z.infer<typeof EmailStartRequest>;

export const EmailVerifyRequest = EmailStartRequest.extend({
  code: z.string().trim().regex(CODE_PATTERN, `must be ${CODE.digits} digits`),
  link: z
    .boolean()
    .optional()
    .describe("With false, an address without an account gives no_account and the code stays good"),
});
export type EmailVerifyRequest = z.infer<typeof EmailVerifyRequest>;

export const SignedIn = SessionAnswer.extend({ status: z.literal("signed_in") });
export type SignedIn = z.infer<typeof SignedIn>;

export const EmailVerifyAnswer = z.discriminatedUnion("status", [
  ProfileAnswer.extend({ status: z.literal("linked") }),
  z.object({ status: z.literal("existing_account"), merge_token: z.string() }),
  SignedIn,
]);
export type EmailVerifyAnswer = z.infer<typeof EmailVerifyAnswer>;

export const MergeRequest = z.object({ merge_token: z.string().min(1).max(200) });
export type MergeRequest = z.infer<typeof MergeRequest>;
