import { createContext, use } from "react";
import type { Formatter } from "@/i18n/formatter";
import { getFormatter } from "@/store/usePreferencesStore";

export const FormatterContext = createContext<Formatter>(getFormatter());

export function useFormatter(): Formatter {
  return use(FormatterContext);
}
