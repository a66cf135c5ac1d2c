import type { ReactNode } from "react";
import type { IconName } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import type { Tone } from "@/constants/Colors";
import type { FlightWarning } from "@/hooks/useFlightWarnings";
import { useServices } from "@/hooks/useServices";
import { commonText } from "@/i18n/common";
import { resumeTracking } from "@/store/tracking";

const APPEARANCES: Record<FlightWarning["kind"], { icon?: IconName; tone: Tone }> = {
  noFixYet: { icon: "crosshairs", tone: "primary" },
  powerLine: { icon: "transmission-tower", tone: "error" },
  reserve: { icon: "timer-alert-outline", tone: "error" },
  signalLost: { icon: "crosshairs-off", tone: "warning" },
  signalPoor: { icon: "crosshairs-question", tone: "warning" },
  storage: { icon: "content-save-alert-outline", tone: "error" },
  terrain: { icon: "image-filter-hdr", tone: "error" },
  trackingFailed: { tone: "error" },
  zone: { icon: "cancel", tone: "error" },
};

interface WarningNoticeProps {
  /** Omits the explanation, to leave the map visible. */
  isBrief?: boolean;
  warning: FlightWarning;
}

export function WarningNotice({ isBrief = false, warning }: WarningNoticeProps): ReactNode {
  const services = useServices();
  const { body, kind, title } = warning;
  const retry = { label: commonText.retry, onPress: () => resumeTracking(services) };
  return (
    <Notice
      action={kind === "trackingFailed" ? retry : undefined}
      body={isBrief ? undefined : body}
      title={title}
      {...APPEARANCES[kind]}
    />
  );
}
