import fc from "fast-check";
import { parseDecimal } from "@/domain/units/parseDecimal";

test.each([
  ["12,5", 12.5],
  [" 12.5 ", 12.5],
  ["−3", -3],
  [",5", 0.5],
  ["0,503", 0.503],
  ["1 200", 1200],
  ["1,200.5", 1200.5],
  ["1.200,5", 1200.5],
  ["1,200,000", 1_200_000],
  ["2'974", 2974],
])("reads %p as %p", (text, value) => {
  expect(parseDecimal(text)).toEqual({ kind: "number", value });
});

test.each(["abc", "1,2,3", "1e5", "12 kg", "1,200,5", "-"])("rejects %p", (text) => {
  expect(parseDecimal(text)).toEqual({ kind: "invalid" });
});

test("reports both readings of one separator before three digits", () => {
  expect(parseDecimal("1,200")).toEqual({ kind: "ambiguous", asDecimal: 1.2, asGrouped: 1200 });
});

test("a decimal comma and a decimal point give the same result", () => {
  fc.assert(
    fc.property(fc.integer({ min: -9_999_999, max: 9_999_999 }), (hundredths) => {
      const text = (hundredths / 100).toFixed(2);
      expect(parseDecimal(text.replace(".", ","))).toEqual({ kind: "number", value: Number(text) });
    }),
    { seed: 1 }
  );
});
