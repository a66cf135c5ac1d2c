import { router } from "expo-router";
import type { ReactNode } from "react";
import { FloatingChip } from "@/components/ui/FloatingChip";
import type { IconName } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import type { Tone } from "@/constants/Colors";
import { useCrew } from "@/hooks/chase/useCrew";
import { chaseText } from "@/i18n/chase";
import { useConnectivityStore } from "@/store/useConnectivityStore";
import { useLocationStore } from "@/store/useLocationStore";

const text = chaseText.crew;

function openCrew(): void {
  router.push("/crew");
}

/** Returns null while nobody sees the user and no request is open. */
function useSharingStatus(): { icon: IconName; label: string; tone: Tone } | null {
  const { link, partner, requests, sharedGroupIds } = useCrew();
  const isConnected = useConnectivityStore((state) => state.isConnected);
  const hasLocation = useLocationStore((state) => state.permission === "granted");
  const partnerName = link?.state === "active" ? (partner?.displayName ?? null) : null;
  if (partnerName || sharedGroupIds.length > 0) {
    if (!hasLocation) {
      return { icon: "map-marker-off-outline", label: text.pausedForLocation, tone: "warning" };
    }
    return isConnected
      ? {
          icon: "access-point",
          label: text.audience(partnerName, sharedGroupIds.length),
          tone: "success",
        }
      : { icon: "access-point-off", label: text.paused, tone: "warning" };
  }
  if (partner) {
    return { icon: "clock-outline", label: text.asked(partner.displayName), tone: "primary" };
  }
  return requests.length > 0
    ? {
        icon: "car-outline",
        label: chaseText.request.title(requests[0].pilot.displayName),
        tone: "balloon",
      }
    : null;
}

/** The indicator over a map. It leads to the controls. */
export function SharingChip(): ReactNode {
  const status = useSharingStatus();
  return status ? <FloatingChip onPress={openCrew} {...status} /> : null;
}

/** The indicator in a list, which is also the way to start sharing. */
export function SharingCard(): ReactNode {
  const status = useSharingStatus();
  const { isPilot } = useCrew();
  return (
    <ListGroup>
      <ListRow
        icon={status?.icon ?? "account-group-outline"}
        onPress={openCrew}
        subtitle={status?.label ?? text.audience(null, 0)}
        title={isPilot ? text.title : text.driverTitle}
        tone={status?.tone ?? "neutral"}
      />
    </ListGroup>
  );
}
