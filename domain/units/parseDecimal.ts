export type DecimalResult =
  | { kind: "number"; value: number }
  | { kind: "empty" }
  | { kind: "invalid" }
  /** One separator before exactly three digits, as in "1,200": it may group digits or mark decimals. */
  | { kind: "ambiguous"; asDecimal: number; asGrouped: number };

const PLAIN_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_NUMBER = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_NUMBER = /^([+-]?[1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** Parses a number as people type it: with a decimal point or comma, and with or without digit groups. */
export function parseDecimal(text: string): DecimalResult {
  const trimmed = text.trim().replace("−", "-");
  if (trimmed === "") {
    return { kind: "empty" };
  }
  if (AMBIGUOUS_NUMBER.test(trimmed)) {
    return {
      asDecimal: Number(trimmed.replace(",", ".")),
      asGrouped: Number(trimmed.replace(",", "").replace(".", "")),
      kind: "ambiguous",
    };
  }
  if (PLAIN_NUMBER.test(trimmed)) {
    return { kind: "number", value: Number(trimmed.replace(",", ".")) };
  }
  const grouped = GROUPED_NUMBER.exec(trimmed);
  if (!grouped) {
    return { kind: "invalid" };
  }
  const [, integerPart, groupSeparator, fraction = "0"] = grouped;
  return {
    kind: "number",
    value: Number(`${integerPart.split(groupSeparator).join("")}.${fraction}`),
  };
}
