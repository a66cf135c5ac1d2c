import { mixed, type Schema, tuple } from "yup";

/** Validates the rows that are filled in, and the first row when none is. */
export function createRowsSchema(filledStates: readonly boolean[], rowSchema: Schema): Schema {
  const isEmpty = !filledStates.includes(true);
  const [first, ...others] = filledStates.map((isFilled) => (isFilled ? rowSchema : mixed()));
  return tuple([isEmpty ? rowSchema : first, ...others]);
}
