import { TEXT_LENGTHS, type LengthRange } from "@pulse/domain/rules/limits";
import { fitsLength } from "@pulse/domain/rules/names";
import type { TextInputProps } from "react-native";
import { number, string, type Schema } from "yup";
import { i18n } from "@/i18n";

export interface Choice {
  value: string;
  label: string;
}

/** A field is named as on the wire. Its label is `admin.field.<name>`, its hint `admin.hint.<name>`. */
export interface Field extends Pick<TextInputProps, "inputMode" | "multiline"> {
  name: string;
  rule: Schema;
  choices?: Choice[];
}

const missing = () => i18n.t("admin.form.required");

/** For values whose format the server checks; its refusal then shows beside the field. */
export const requiredField = (name: string): Field => ({
  name,
  rule: string().trim().required(missing),
});

export const choiceField = (name: string, choices: Choice[]): Field => ({
  ...requiredField(name),
  choices,
});

export const textField = (name: string, range: LengthRange): Field => ({
  name,
  rule: string().test(
    "length",
    () => i18n.t("admin.form.length", { ...range }),
    (value = "") => fitsLength(value, range)
  ),
});

const notDegrees = () => i18n.t("admin.form.degrees");

/** Takes a decimal comma as well, which is how Turkish writes it. */
export const degreesField = (name: string): Field => ({
  name,
  inputMode: "decimal",
  rule: number()
    .transform((_, typed: unknown) => Number(String(typed).trim().replace(",", ".") || NaN))
    .typeError(notDegrees)
    .required(notDegrees),
});

export const venueFields = (categories: Choice[], cities?: Choice[]): Field[] => [
  textField("name", TEXT_LENGTHS.venueName),
  ...(cities ? [choiceField("city", cities)] : []),
  choiceField("category", categories),
  textField("district", TEXT_LENGTHS.district),
  degreesField("lat"),
  degreesField("lng"),
];
