import type { LengthRange } from "@pulse/domain/rules/limits";
import { fitsLength } from "@pulse/domain/rules/names";
import type { TextInputProps } from "react-native";
import { mixed, number, string, type Schema } from "yup";
import { i18n } from "@/i18n";

export interface Choice {
  value: string;
  label: string;
}

/** A field is named as on the wire. Its label is `admin.field.<name>`, its hint `admin.hint.<name>`. */
export interface Field extends Pick<TextInputProps, "inputMode" | "multiline"> {
  name: string;
  /** Turns what was typed into the value on the wire. */
  rule: Schema;
  choices?: Choice[];
  /** Any number of the choices may be made. */
  isMultiple?: boolean;
}

/** A value as it stands in its input, where a list is separated by commas. */
export const typedForm = (value: unknown): string => [value ?? []].flat().join(", ");

export const listOf = (typed: string): string[] =>
  typed.split(/[,\n]/).flatMap((item) => item.trim() || []);

/** For values whose format the server checks; its refusal then shows beside the field. */
export const requiredField = (name: string): Field => ({
  name,
  rule: string()
    .trim()
    .required(() => i18n.t("admin.form.required")),
});

export const choiceField = (name: string, choices: Choice[]): Field => ({
  ...requiredField(name),
  choices,
});

const textRule = (range: LengthRange) =>
  string().test(
    "length",
    () => i18n.t("admin.form.length", { ...range }),
    (value) => value === null || fitsLength(value ?? "", range)
  );

export const textField = (name: string, range: LengthRange): Field => ({
  name,
  rule: textRule(range),
});

/** Left blank, it is null. */
export const optionalField = (name: string, range: LengthRange): Field => ({
  name,
  rule: textRule(range)
    .nullable()
    .transform((typed: string | null) => typed?.trim() || null),
});

export const listField = (name: string): Field => ({
  name,
  rule: mixed().transform((typed: unknown) => listOf(typedForm(typed))),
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
