import { landingText } from "@/i18n/landing";
import { useConnectivityStore } from "@/store/useConnectivityStore";
import { useCrew } from "./chase/useCrew";

/** Returns whether the driver can see the intended field now, in words, or null without a driver. */
export function useFieldDelivery(): string | null {
  const { isPilot, link, partner } = useCrew();
  const isConnected = useConnectivityStore((state) => state.isConnected);
  if (!(isPilot && partner && link?.state === "active")) {
    return null;
  }
  return landingText.intended[isConnected ? "shared" : "queued"](partner.displayName);
}
