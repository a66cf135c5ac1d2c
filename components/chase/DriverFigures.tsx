import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Stacks";
import { Stat } from "@/components/ui/Stat";
import { getSignalState } from "@/domain/chase/signal";
import { formatCoordinates } from "@/domain/geo/coordinates";
import { getBearingDeg, getDistanceM } from "@/domain/geo/geodesy";
import { type EpochMillis, getAgeMillis, MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { getTimeZone } from "@/domain/time/timeZone";
import { useServerNow } from "@/hooks/chase/useSignal";
import { useFormatter } from "@/hooks/useFormatter";
import { chaseText } from "@/i18n/chase";
import {
  formatAge,
  formatBearing,
  formatDuration,
  formatNumber,
  formatTime,
} from "@/i18n/formatter";
import type { SharedPlan } from "@/services/realtime/protocol";
import { getPilotView } from "@/store/chase/pilotView";
import { type ChaseState, useChaseStore } from "@/store/chase/useChaseStore";
import { useLocationStore } from "@/store/useLocationStore";

const text = chaseText.driver;

function TimeStat({ chase, now }: { chase: ChaseState; now: EpochMillis }): ReactNode {
  const { estimate, phase } = getPilotView(chase, now);
  if (phase === "landed") {
    return <Stat color="success" label={text.status} quantity={{ value: text.landed }} />;
  }
  if (phase === "waiting") {
    return <Stat label={text.status} quantity={{ value: text.waiting }} />;
  }
  if (phase === "preparing") {
    const launch = chase.partnerPlan?.launch;
    return (
      <Stat
        label={text.launch}
        quantity={launch ? { value: formatTime(launch.t, "time", getTimeZone(launch)) } : null}
      />
    );
  }
  // Once the predicted time has passed without news, the time to landing is unknown.
  const remainingMin = estimate ? Math.ceil((estimate.landing.t - now) / MILLIS_PER_MINUTE) : -1;
  return (
    <Stat
      label={text.landingIn}
      quantity={remainingMin >= 0 ? { unit: "min", value: formatNumber(remainingMin) } : null}
    />
  );
}

function describePlan(plan: SharedPlan | null): string {
  return plan
    ? text.plan(
        formatTime(plan.launch.t, "weekdayTime", getTimeZone(plan.launch)),
        formatDuration(plan.durationMin)
      )
    : text.noPlan;
}

function describeBasis(chase: ChaseState, now: EpochMillis): string {
  const { partnerPosition: position, partnerPrediction: prediction } = chase;
  const { phase, plan } = getPilotView(chase, now);
  const landingTime = position?.landedAt
    ? formatTime(
        position.landedAt,
        phase === "waiting" ? "weekdayTime" : "time",
        getTimeZone(position)
      )
    : null;
  if (phase === "landed" && position) {
    return text.landedAt(formatCoordinates(position), landingTime);
  }
  if (phase === "waiting") {
    return `${text.lastFlight(landingTime)} ${plan ? describePlan(plan) : text.noNextPlan}`;
  }
  if (phase === "preparing") {
    return describePlan(plan);
  }
  if (!prediction?.estimate) {
    return text.noPrediction;
  }
  const ageMillis = getAgeMillis(prediction.computedAt, now);
  const basis = text.bases[prediction.basis];
  return getSignalState(ageMillis) === "lost"
    ? `${text.oldPrediction(formatAge(ageMillis))} ${basis}`
    : basis;
}

/** Distance and bearing to the pilot, the time to landing, and what that time rests on. */
export function DriverFigures(): ReactNode {
  const format = useFormatter();
  const chase = useChaseStore();
  const fix = useLocationStore((state) => state.fix);
  const now = useServerNow();
  const balloon = chase.partnerPosition;
  return (
    <>
      <Row gap="sm" isSpread isWrapping>
        <Stat
          label={text.distance}
          quantity={fix && balloon && format.distance(getDistanceM(fix, balloon))}
        />
        <Stat
          label={text.bearing}
          quantity={fix && balloon && { value: formatBearing(getBearingDeg(fix, balloon)) }}
        />
        <TimeStat chase={chase} now={now} />
      </Row>
      <AppText color="secondaryText" variant="caption">
        {describeBasis(chase, now)}
      </AppText>
    </>
  );
}
