import type { ReactNode } from "react";
import { TextField } from "@/components/forms/TextField";
import { accountText } from "@/i18n/account";

export function EmailField({ hint, onSubmit }: { hint?: string; onSubmit: () => void }): ReactNode {
  return (
    <TextField
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      hint={hint}
      keyboardType="email-address"
      label={accountText.email.label}
      name="email"
      onSubmitEditing={onSubmit}
      returnKeyType="send"
    />
  );
}
