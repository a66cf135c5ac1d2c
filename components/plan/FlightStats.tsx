import type { ReactNode } from "react";
import { Row } from "@/components/ui/Stacks";
import { Stat } from "@/components/ui/Stat";
import type { SimulatedFlight } from "@/domain/simulation/simulateFlight";
import { useFormatter } from "@/hooks/useFormatter";
import { formatNumber } from "@/i18n/formatter";
import { planText } from "@/i18n/plan";

const MAX_MINUTES_SHOWN = 240;

export function FlightStats({
  flight,
}: {
  flight: Pick<SimulatedFlight, "distanceM" | "durationMin" | "landingWind">;
}): ReactNode {
  const format = useFormatter();
  const { distanceM, durationMin, landingWind } = flight;
  const duration =
    durationMin > MAX_MINUTES_SHOWN
      ? { unit: "h", value: formatNumber(durationMin / 60, durationMin % 60 === 0 ? 0 : 1) }
      : { unit: "min", value: formatNumber(durationMin) };
  const text = planText.result;
  return (
    <Row isSpread isWrapping>
      <Stat label={text.flight} quantity={duration} />
      <Stat label={text.distance} quantity={format.distance(distanceM)} />
      <Stat
        label={landingWind.isEstimate ? text.estimatedLandingWind : text.landingWind}
        quantity={format.speed(landingWind.speedMs)}
      />
    </Row>
  );
}
