import type { ReactNode } from "react";
import { PartnerMessage } from "@/components/chase/CrewMessages";
import type { IconName } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { MAX_ACCURACY_M } from "@/domain/recording/fixFilter";
import type { Hazard } from "@/domain/recording/hazards";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { useFormatter } from "@/hooks/useFormatter";
import { useInstruments } from "@/hooks/useInstruments";
import { useServices } from "@/hooks/useServices";
import { commonText } from "@/i18n/common";
import { describeHazard, flyText } from "@/i18n/fly";
import { formatAge } from "@/i18n/formatter";
import { resumeTracking } from "@/store/tracking";
import { useTrackingStore } from "@/store/trackingReasons";
import { useRecordingStore } from "@/store/useRecordingStore";

const HAZARD_ICONS: Record<Hazard["kind"], IconName> = {
  powerLine: "transmission-tower",
  terrain: "image-filter-hdr",
  zone: "cancel",
};

function SignalNotice(): ReactNode {
  const services = useServices();
  const format = useFormatter();
  const { ageMillis, isStale, reading } = useInstruments();
  const isSignalPoor = useRecordingStore((state) => state.isSignalPoor);
  const hasStartFailed = useTrackingStore((state) => state.hasStartFailed);
  if (hasStartFailed) {
    const action = { label: commonText.retry, onPress: () => resumeTracking(services) };
    return <Notice action={action} tone="error" {...flyText.signal.trackingFailed} />;
  }
  if (isSignalPoor) {
    return (
      <Notice
        icon="crosshairs-question"
        tone="warning"
        {...flyText.signal.poor(
          format.length(MAX_ACCURACY_M).text,
          isStale ? formatAge(ageMillis) : null
        )}
      />
    );
  }
  if (!reading) {
    return <Notice icon="crosshairs" {...flyText.signal.waiting} />;
  }
  return isStale ? (
    <Notice icon="crosshairs-off" tone="warning" {...flyText.signal.stale(formatAge(ageMillis))} />
  ) : null;
}

/** It is of no use in the air, so it shows only before the take-off. */
function ClockNotice(): ReactNode {
  const offsetMillis = useRecordingStore(({ flight }) =>
    flight?.takeoffAt === null ? flight.clockOffsetMillis : 0
  );
  return offsetMillis >= MILLIS_PER_MINUTE ? (
    <Notice
      icon="clock-alert-outline"
      tone="warning"
      {...flyText.clockAhead(formatAge(offsetMillis))}
    />
  ) : null;
}

/** What the pilot must know at once: hazards, anything that stops the recording, and the crew's word. */
export function FlightNotices(): ReactNode {
  const format = useFormatter();
  const { isStale } = useInstruments();
  const hazards = useRecordingStore((state) => state.hazards);
  const hasUnsavedData = useRecordingStore((state) => state.hasUnsavedData);
  return (
    <>
      {(isStale ? [] : hazards).map((hazard) => (
        <Notice
          icon={HAZARD_ICONS[hazard.kind]}
          key={hazard.id}
          tone="error"
          {...describeHazard(hazard, format)}
        />
      ))}
      {hasUnsavedData ? (
        <Notice icon="content-save-alert-outline" tone="error" {...flyText.storageFull} />
      ) : null}
      <SignalNotice />
      <ClockNotice />
      <PartnerMessage />
    </>
  );
}
