import { useField } from "formik";
import type { ReactNode } from "react";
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

/** Holds the typed text. Validate it with `createNumberSchema`, whose `cast` gives the number. */
export function NumberField({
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
