import type { ReactNode } from "react";
import { getDistanceM } from "@/domain/geo/geodesy";
import { useCrew } from "@/hooks/chase/useCrew";
import { useSignal } from "@/hooks/chase/useSignal";
import { useFormatter } from "@/hooks/useFormatter";
import { chaseText } from "@/i18n/chase";
import type { LivePosition } from "@/services/realtime/protocol";
import { useChaseStore } from "@/store/chase/useChaseStore";
import { useLocationStore } from "@/store/useLocationStore";
import { PersonMarker } from "./PersonMarker";
import { getTrend } from "./trend";

interface CaptionedMarkerProps {
  isDriver: boolean;
  name: string;
  position: LivePosition;
}

function CaptionedMarker({ isDriver, name, position }: CaptionedMarkerProps): ReactNode {
  const format = useFormatter();
  const fix = useLocationStore((location) => location.fix);
  const { age, state } = useSignal(position.t);
  const distance = fix && format.distance(getDistanceM(fix, position)).text;
  const altitude =
    position.altM === null
      ? null
      : chaseText.driver.altitude(format.altitude(position.altM).text) +
        chaseText.driver.trendArrows[getTrend(position)];
  const caption = [isDriver ? distance : altitude, chaseText.ago(age)].filter(Boolean).join(" · ");
  return (
    <PersonMarker
      caption={caption}
      content={isDriver ? "driver" : "pilot"}
      isLost={state === "lost"}
      label={`${name}, ${caption}`}
      position={position}
      testID="partner-marker"
    />
  );
}

/** The driver on a pilot's map, or the pilot on a driver's. */
export function PartnerMarker(): ReactNode {
  const { isPilot, link, partner } = useCrew();
  const position = useChaseStore((state) => state.partnerPosition);
  return link?.state === "active" && partner && position ? (
    <CaptionedMarker isDriver={isPilot} name={partner.displayName} position={position} />
  ) : null;
}
