import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon, IconTile } from "@/components/ui/Icon";
import { MapSheet } from "@/components/ui/MapSheet";
import { Notice } from "@/components/ui/Notice";
import { Column, Fill, Row } from "@/components/ui/Stacks";
import { Touchable } from "@/components/ui/Touchable";
import { Radius, Space, TouchTarget } from "@/constants/Layout";
import { usePlanResult } from "@/hooks/usePlanResult";
import { usePremium } from "@/hooks/usePremium";
import { useServices } from "@/hooks/useServices";
import { describeLaunchDay, describeLaunchTime, planText } from "@/i18n/plan";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { CheckSummaryBadge } from "./checks/CheckSummaryBadge";
import { FlightStats } from "./FlightStats";
import { LockedPlanNotice } from "./LockedPlanNotice";
import { MissingWindNotice } from "./MissingWindNotice";
import { TimeScrubber } from "./TimeScrubber";

function LaunchHint(): ReactNode {
  const { map } = useServices();
  return (
    <Touchable
      accessibilityHint={planText.map.chooseLaunch}
      onPress={() => router.push("/plan/launch")}
      style={styles.title}
    >
      <Row>
        <IconTile name={map ? "gesture-tap-hold" : "map-marker-outline"} />
        <Fill>
          <AppText role="heading" variant="subheading">
            {planText.map.hintTitle}
          </AppText>
          <AppText color="secondaryText" variant="caption">
            {map ? planText.map.hint : planText.map.hintWithoutMap}
          </AppText>
        </Fill>
        <Icon name="chevron-right" />
      </Row>
    </Touchable>
  );
}

/** The summary of the plan at the bottom of the map. `children` follow its figures. */
export function PlanSheet({ children }: { children: ReactNode }): ReactNode {
  const { checks, outcome, plan } = usePlanResult();
  const { isPremium, requirePremium } = usePremium();
  const hasLaunch = usePlanDraftStore((state) => state.draft.launch !== null);
  if (!plan) {
    const loading = <Notice icon="terrain" title={planText.loading} tone="neutral" />;
    return <MapSheet header={hasLaunch ? loading : <LaunchHint />} />;
  }
  const title = (
    <Touchable
      accessibilityHint={planText.map.openPlan}
      onPress={() => router.navigate("/plan")}
      style={styles.title}
    >
      <Row gap="sm" isSpread isWrapping>
        <AppText style={styles.day} variant="heading">
          {describeLaunchDay(plan)}
        </AppText>
        <CheckSummaryBadge checks={checks} />
      </Row>
      <AppText color="secondaryText" variant="caption">
        {describeLaunchTime(plan)}
      </AppText>
    </Touchable>
  );
  if (!outcome) {
    return (
      <MapSheet header={title}>
        <MissingWindNotice />
      </MapSheet>
    );
  }
  return (
    <MapSheet
      footer={
        <Button
          icon={isPremium ? undefined : "lock-outline"}
          label={planText.result.assess}
          onPress={() => requirePremium("landing", () => router.push("/landing"))}
        />
      }
      header={
        <Column gap="sm">
          {title}
          <FlightStats flight={outcome.prediction} />
        </Column>
      }
    >
      {children}
      <LockedPlanNotice />
      <TimeScrubber
        durationMin={plan.durationMin}
        timeZone={plan.timeZone}
        track={outcome.prediction.track}
      />
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  day: { flexShrink: 1 },
  title: {
    borderRadius: Radius.button,
    justifyContent: "center",
    marginHorizontal: -Space.sm,
    minHeight: TouchTarget.standard,
    paddingHorizontal: Space.sm,
  },
});
