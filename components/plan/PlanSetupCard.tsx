import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Fill } from "@/components/ui/Stacks";
import { Touchable } from "@/components/ui/Touchable";
import { Radius, Space, TouchTarget } from "@/constants/Layout";
import { formatCoordinates } from "@/domain/geo/coordinates";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import type { WindStatus } from "@/domain/wind/windStatus";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { formatDuration, formatTime } from "@/i18n/formatter";
import { describeElevation, planText } from "@/i18n/plan";
import { windsText } from "@/i18n/winds";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { WindSourceSheet } from "./WindSourceSheet";

/** Multiplied by the font scale, so that large text puts each tile on its own row. */
const MIN_TILE_WIDTH = 120;

interface SettingTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  value: string;
}

function SettingTile({ icon, label, onPress, value }: SettingTileProps): ReactNode {
  const colors = useColors();
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.tile, { minWidth }]}
    >
      <Icon color={colors.primary} name={icon} size={20} />
      <Fill>
        <AppText color="secondaryText" variant="label">
          {label}
        </AppText>
        <AppText variant="bodyStrong">{value}</AppText>
      </Fill>
    </Touchable>
  );
}

function describeWindSource(sourceName: string, { measuredAt, source }: WindStatus): string {
  if (source === "measured") {
    return windsText.source.measured;
  }
  return measuredAt === null ? sourceName : planText.windSource.withMeasurement(sourceName);
}

interface PlanSetupCardProps {
  plan: FlightPlan;
  windStatus: WindStatus;
}

/** Where, when, how long, in which balloon and with which winds. */
export function PlanSetupCard({ plan, windStatus }: PlanSetupCardProps): ReactNode {
  const format = useFormatter();
  const isLaunchNow = usePlanDraftStore((state) => state.draft.launchTime === null);
  const windSource = usePlanDraftStore((state) => state.draft.windSource);
  const [isChoosingWinds, setIsChoosingWinds] = useState(false);
  const { durationMin, launch, launchTime, profile, timeZone } = plan;
  const labels = planText.setup;
  return (
    <>
      <ListGroup>
        <ListRow
          icon="map-marker"
          onPress={() => router.push("/plan/launch")}
          subtitle={`${describeElevation(launch, format)} · ${formatCoordinates(launch)}`}
          title={launch.name ?? planText.launchPoint}
        />
        <View style={styles.tiles}>
          <SettingTile
            icon="clock-outline"
            label={labels.time}
            onPress={() => router.push("/plan/time")}
            value={isLaunchNow ? planText.now : formatTime(launchTime, "weekdayTime", timeZone)}
          />
          <SettingTile
            icon="timer-sand"
            label={labels.duration}
            onPress={() => router.push("/plan/steps")}
            value={formatDuration(durationMin)}
          />
          <SettingTile
            icon="airballoon-outline"
            label={labels.balloon}
            onPress={() => router.push("/balloons")}
            value={profile?.name ?? planText.noBalloon}
          />
          <SettingTile
            icon="weather-windy"
            label={labels.winds}
            onPress={() => setIsChoosingWinds(true)}
            value={describeWindSource(planText.windSource[windSource], windStatus)}
          />
        </View>
      </ListGroup>
      {isChoosingWinds ? <WindSourceSheet onClose={() => setIsChoosingWinds(false)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    borderRadius: Radius.icon,
    flexBasis: "50%",
    flexDirection: "row",
    flexGrow: 1,
    gap: Space.sm,
    minHeight: TouchTarget.standard,
    paddingHorizontal: Space.sm,
    paddingVertical: Space.xs + 2,
  },
  tiles: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingHorizontal: Space.sm,
    paddingVertical: Space.xs,
  },
});
