import { useField } from "formik";
import { memo, type ReactNode } from "react";
import { Platform } from "react-native";
import { TextBox, type TextBoxProps } from "./TextBox";

interface TextFieldProps extends TextBoxProps {
  /** The path of a string value in the enclosing Formik form. */
  name: string;
}

export function TextField({ name, ...boxProps }: TextFieldProps): ReactNode {
  const [field, meta, helpers] = useField<string>(name);
  return (
    <TextBox
      error={meta.touched ? meta.error : undefined}
      onBlur={() => helpers.setTouched(true)}
      onChangeText={(text) => helpers.setValue(text)}
      value={field.value}
      {...boxProps}
    />
  );
}

/** The iOS decimal pad has no minus key. */
const SIGNED_KEYBOARD = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

function NumberInput({
  isSigned = false,
  ...fieldProps
}: TextFieldProps & { isSigned?: boolean }): ReactNode {
  return (
    <TextField
      autoCorrect={false}
      keyboardType={isSigned ? SIGNED_KEYBOARD : "decimal-pad"}
      // The iOS decimal pad has no return key; this adds a Done button above it.
      returnKeyType="done"
      selectTextOnFocus
      {...fieldProps}
    />
  );
}

/**
 * Holds the typed text. Validate it with `createNumberSchema`, whose `cast` gives the number.
 * React Compiler does not memoize the items of a list, and each keystroke renders a form's rows.
 */
export const NumberField = memo(NumberInput);
