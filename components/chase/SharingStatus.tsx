import { router } from "expo-router";
import type { ReactNode } from "react";
import { FloatingChip } from "@/components/ui/FloatingChip";
import type { IconName } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import type { Tone } from "@/constants/Colors";
import { useCrew } from "@/hooks/chase/useCrew";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";
import { chaseText } from "@/i18n/chase";
import { useReachabilityStore } from "@/store/chase/useReachabilityStore";
import { useConnectivityStore } from "@/store/useConnectivityStore";
import { useLocationStore } from "@/store/useLocationStore";
import { useRecordingStore } from "@/store/useRecordingStore";

const text = chaseText.crew;

function openCrew(): void {
  router.push("/crew");
}

interface SharingStatus {
  icon: IconName;
  label: string;
  tone: Tone;
}

/** Returns null while nobody sees the user and no request is open. */
function useSharingStatus(): SharingStatus | null {
  const { isDriver, link, partner, requests, sharedGroupIds } = useCrew();
  const isConnected = useConnectivityStore((state) => state.isConnected);
  const isServerReachable = useReachabilityStore((state) => state.isServerReachable);
  const hasLocation = useLocationStore((state) => state.permission === "granted");
  const isOnFlight = useRecordingStore((state) => state.flight !== null);
  const activePartner = link?.state === "active" ? partner : null;
  const partnerName = activePartner && (isDriver ? text.pilotAudience : activePartner.displayName);
  const groupCount = isDriver || isOnFlight ? sharedGroupIds.length : 0;
  if (partnerName || groupCount > 0) {
    if (!hasLocation) {
      return { icon: "map-marker-off-outline", label: text.pausedForLocation, tone: "warning" };
    }
    return isConnected && isServerReachable
      ? { icon: "access-point", label: text.audience(partnerName, groupCount), tone: "success" }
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

/** The indicator over a map, which leads to the controls. It is short on the crowded map of a flight. */
export function SharingChip(): ReactNode {
  const status = useSharingStatus();
  const isRecording = useRecordingStore((state) => state.flight?.state === "recording");
  const isShortWindow = useIsShortWindow();
  if (!status) {
    return null;
  }
  const { icon, label, tone } = status;
  if (isRecording && isShortWindow && tone === "success") {
    return <IconButton color="success" icon={icon} isFloating label={label} onPress={openCrew} />;
  }
  const shortLabel = text.shortStatus[tone === "success" ? "sharing" : "paused"];
  return (
    <FloatingChip
      accessibilityLabel={label}
      icon={icon}
      label={isRecording ? shortLabel : label}
      onPress={openCrew}
      tone={tone}
    />
  );
}

/** The indicator in a list, which is also the way to start sharing. */
export function SharingCard(): ReactNode {
  const status = useSharingStatus();
  const { isPilot, sharedGroupIds } = useCrew();
  const groupCount = sharedGroupIds.length;
  const idleLabel = groupCount > 0 ? text.audienceInFlight(groupCount) : text.noAudience;
  return (
    <ListGroup>
      <ListRow
        icon={status?.icon ?? "account-group-outline"}
        onPress={openCrew}
        subtitle={status?.label ?? idleLabel}
        title={isPilot ? text.title : text.driverTitle}
        tone={status?.tone ?? "neutral"}
      />
    </ListGroup>
  );
}
