import { isLink, parseDegrees } from "@pulse/domain/rules/coordinates";
import type { Point } from "@pulse/domain/rules/geo";
import type { LengthRange } from "@pulse/domain/rules/limits";
import { fitsLength } from "@pulse/domain/rules/names";
import type { ReactNode } from "react";
import type { TextInputProps } from "react-native";
import { mixed, number, string, type Schema } from "yup";
import { i18n } from "@/i18n";

export interface Choice {
  value: string;
  label: string;
}

export interface InputProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  error?: string;
}

/** A field is named as on the wire. Its label is `admin.field.<name>`, its hint `admin.hint.<name>`. */
export interface Field extends Pick<TextInputProps, "inputMode" | "multiline"> {
  name: string;
  /** Turns what was typed into the value on the wire. */
  rule: Schema;
  choices?: Choice[];
  /** Any number of the choices may be made. */
  isMultiple?: boolean;
  /** The two fields that a position or a map link fills, when it is pasted into this one. */
  position?: Record<keyof Point, string>;
  /** An input of its own. */
  render?: (input: InputProps) => ReactNode;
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

const notDegrees = ({ originalValue }: { originalValue: unknown }) =>
  i18n.t(isLink(String(originalValue)) ? "admin.form.noPin" : "admin.form.degrees");

const degrees = number()
  .transform((_, typed: unknown) => parseDegrees(String(typed).trim()) ?? NaN)
  .typeError(notDegrees)
  .required(notDegrees);

export const positionFields = (lat: string, lng: string): Field[] =>
  [lat, lng].map((name) => ({ name, inputMode: "decimal", rule: degrees, position: { lat, lng } }));
