import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { CrashScreen } from "@/components/shell/CrashScreen";

export { RootLayout as default } from "@/components/shell/RootLayout";

/** A screen that is opened by a link has the tabs behind it. */
export const unstable_settings = { anchor: "(tabs)" };

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  return <CrashScreen error={error} onRetry={retry} />;
}
