import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { CrashScreen } from "@/components/shell/CrashScreen";
import { RootLayout } from "@/components/shell/RootLayout";

/** A screen that is opened by a link has the tabs behind it. */
export const unstable_settings = { anchor: "(tabs)" };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return <CrashScreen onRetry={retry} />;
}

export default RootLayout;
