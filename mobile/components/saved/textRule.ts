import type { LengthRange } from "@pulse/domain/rules/limits";
import { fitsLength, tidyText } from "@pulse/domain/rules/names";
import { string } from "yup";

/** Pasted text may hold control characters, which cannot be seen and which the server refuses. */
const UNSEEN = /(?!\n)[\p{Cc}\p{Cs}]/gu;

/** A form field that is tidied and measured as the server will. */
export function textRule(range: LengthRange, message: string) {
  return string()
    .defined()
    .transform((text: string) => tidyText(text.replace(UNSEEN, " ")))
    .test("length", message, (text) => fitsLength(text, range));
}
