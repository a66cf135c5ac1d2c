import { router } from "expo-router";
import type { ReactNode } from "react";
import { EmptyState } from "@/components/ui/EmptyState";
import { accountText } from "@/i18n/account";
import { groupsText } from "@/i18n/groups";
import { useSessionStore } from "@/store/account/useSessionStore";
import { useWriteQueueStore } from "@/store/account/writeQueue";

/** Stands in for content that needs an account. `children` are secondary actions. */
export function SignInPrompt({ children }: { children?: ReactNode }): ReactNode {
  const expiredAccount = useSessionStore((state) => state.account);
  const changeCount = useWriteQueueStore((state) => state.queuedWrites.length);
  const text = expiredAccount
    ? {
        body: accountText.expired.body(expiredAccount.email, changeCount),
        title: accountText.expired.title,
      }
    : groupsText.signedOut;
  return (
    <EmptyState
      action={{ label: accountText.signIn, onPress: () => router.push("/sign-in") }}
      icon="account-group-outline"
      {...text}
    >
      {children}
    </EmptyState>
  );
}
