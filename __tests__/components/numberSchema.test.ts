import { createNumberSchema, createOptionalNumberSchema } from "@/components/forms/numberSchema";

const massSchema = createNumberSchema({ max: 5000, min: 0, unit: "kg" });

test("accepts a decimal comma", () => {
  expect(massSchema.validateSync("12,5")).toBe(12.5);
});

test("names the range of a number outside it", () => {
  expect(() => massSchema.validateSync("6000")).toThrow("Enter 0 to 5,000 kg");
});

test("asks when both readings of a number are in range", () => {
  expect(() => massSchema.validateSync("1,200")).toThrow("This could mean 1200 or 1.2");
});

test("takes the only reading that is in range", () => {
  expect(createNumberSchema({ max: 5, min: 0 }).validateSync("1,200")).toBe(1.2);
});

test("an optional number is null when left empty", () => {
  expect(createOptionalNumberSchema({ max: 5, min: 0 }).validateSync(" ")).toBeNull();
});

test("an optional number may be undefined, which is how Formik passes empty text", () => {
  expect(createOptionalNumberSchema({ max: 5, min: 0 }).isValidSync(undefined)).toBe(true);
});
