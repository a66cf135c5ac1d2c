import { type AnyObject, type NumberSchema, number } from "yup";
import { type DecimalResult, parseDecimal } from "@/domain/units/parseDecimal";
import { formText } from "@/i18n/common";
import { formatNumber } from "@/i18n/formatter";

/** Limits are in the unit that the user types. */
export interface NumberRules {
  /** For quantities that nobody types to three decimals, such as altitudes: "1,200" is then 1200. */
  isCoarse?: boolean;
  max: number;
  min: number;
  unit?: string;
}

/** Takes the one reading of an ambiguous number that the rules allow, if there is exactly one. */
function resolveAmbiguity(result: DecimalResult, rules: NumberRules): DecimalResult {
  if (result.kind !== "ambiguous") {
    return result;
  }
  if (rules.isCoarse || result.asDecimal < rules.min) {
    return { kind: "number", value: result.asGrouped };
  }
  return result.asGrouped > rules.max ? { kind: "number", value: result.asDecimal } : result;
}

function formatLimit(limit: number, round: (value: number) => number): string {
  const fractionDigits = Number.isInteger(limit) || Math.abs(limit) >= 10 ? 0 : 1;
  const scale = 10 ** fractionDigits;
  return formatNumber(round(limit * scale) / scale, fractionDigits);
}

/** Validates typed text and casts it to a number. Empty text, which Formik passes as undefined, casts to null. */
export function createOptionalNumberSchema(
  rules: NumberRules
): NumberSchema<number | null, AnyObject, null, "d"> {
  const parseText = (text: unknown): DecimalResult =>
    resolveAmbiguity(parseDecimal(String(text ?? "")), rules);
  const rangeMessage = formText.outOfRange(
    formatLimit(rules.min, Math.ceil),
    `${formatLimit(rules.max, Math.floor)} ${rules.unit ?? ""}`.trim()
  );
  return number()
    .transform((_, text: unknown) => {
      if (typeof text === "number") {
        return text;
      }
      const result = parseText(text);
      if (result.kind === "empty") {
        return null;
      }
      return result.kind === "number" ? result.value : Number.NaN;
    })
    .typeError(({ originalValue }) => {
      const result = parseText(originalValue);
      return result.kind === "ambiguous"
        ? formText.ambiguousNumber(result.asGrouped, result.asDecimal)
        : formText.notNumber;
    })
    .min(rules.min, rangeMessage)
    .max(rules.max, rangeMessage)
    .nullable()
    .defined()
    .default(null);
}

export function createNumberSchema(rules: NumberRules): NumberSchema<number, AnyObject, null, "d"> {
  return createOptionalNumberSchema(rules).required(formText.required);
}
