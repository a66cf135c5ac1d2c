import { focusManager, onlineManager, useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect } from "react";
import { useServices } from "@/hooks/useServices";
import { accountText } from "@/i18n/account";
import type { Services } from "@/services/services";
import { ACCOUNT_QUERY_KEY } from "@/store/account/queries";
import {
  refreshAccount,
  revokeStoredToken,
  syncPreferences,
  syncPurchase,
} from "@/store/account/session";
import { getSignedInAccount, useSessionStore } from "@/store/account/useSessionStore";
import { flushWriteQueue } from "@/store/account/writeQueue";
import { useEntitlementStore } from "@/store/useEntitlementStore";
import { showToast } from "@/store/useFeedbackStore";
import { usePreferencesStore } from "@/store/usePreferencesStore";

const RETRY_INTERVAL_MILLIS = 15_000;

/** A sign-in form must not cover the instruments or the driver's map. */
async function returnToSignIn({ location }: Services): Promise<void> {
  const openSignIn = (): void => router.navigate("/sign-in");
  if (await location.isTracking()) {
    showToast(accountText.expired.title, { label: accountText.signIn, onPress: openSignIn });
  } else {
    openSignIn();
  }
}

/** Keeps the account in step with the phone, and retries what could not be sent. */
export function useAccountSync(): void {
  const services = useServices();
  const isSignedIn = useSessionStore((state) => getSignedInAccount(state) !== null);

  useQuery({
    enabled: isSignedIn,
    queryFn: () => refreshAccount(services),
    queryKey: [ACCOUNT_QUERY_KEY, "me"],
  });

  useEffect(() => {
    if (isSignedIn) {
      flushWriteQueue(services);
    }
  }, [isSignedIn, services]);

  useEffect(() => {
    const retrySending = (): void => {
      revokeStoredToken(services);
      flushWriteQueue(services);
    };
    syncPurchase(services);
    const timer = setInterval(retrySending, RETRY_INTERVAL_MILLIS);
    const unsubscribeFunctions = [
      services.network.subscribe((isConnected) => {
        onlineManager.setOnline(isConnected);
        retrySending();
      }),
      services.lifecycle.subscribe((isForeground) => {
        focusManager.setFocused(isForeground);
        retrySending();
      }),
      usePreferencesStore.subscribe(() => syncPreferences(services)),
      useEntitlementStore.subscribe(
        (state, previous) => state.purchase !== previous.purchase && syncPurchase(services)
      ),
      useSessionStore.subscribe(
        (state, previous) => state.isExpired && !previous.isExpired && returnToSignIn(services)
      ),
    ];
    return () => {
      clearInterval(timer);
      for (const unsubscribe of unsubscribeFunctions) {
        unsubscribe();
      }
    };
  }, [services]);
}
