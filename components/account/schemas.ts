import { object, string } from "yup";
import { accountText } from "@/i18n/account";
import { formText } from "@/i18n/common";

const EMAIL_ADDRESS = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const SIX_DIGITS = /^\d{6}$/;
const SEPARATORS = /[\s-]/g;

export const emailSchema = object({
  email: string()
    .trim()
    .lowercase()
    .required(accountText.email.invalid)
    .matches(EMAIL_ADDRESS, accountText.email.invalid),
});

export const codeSchema = object({
  code: string()
    .transform((text: string) => text.replace(SEPARATORS, ""))
    .required(accountText.code.invalid)
    .matches(SIX_DIGITS, accountText.code.invalid),
});

export const nameSchema = object({
  displayName: string().trim().required(formText.required).max(60, accountText.name.tooLong),
});
