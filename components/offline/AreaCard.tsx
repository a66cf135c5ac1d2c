import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { Polygon } from "react-native-svg";
import { getSvgPoints } from "@/components/map/svgPoints";
import { TileBackdrop } from "@/components/map/TileBackdrop";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Column, Fill, Row } from "@/components/ui/Stacks";
import type { Tone } from "@/constants/Colors";
import { Radius, Space } from "@/constants/Layout";
import type { Bounds } from "@/domain/geo/position";
import type { MapRegion } from "@/domain/maps/mapRegion";
import {
  isAreaDownloaded,
  isAreaOutdated,
  isFullCoverage,
  type OfflineArea,
} from "@/domain/maps/offlineArea";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { useServices } from "@/hooks/useServices";
import { commonText } from "@/i18n/common";
import { formatTime } from "@/i18n/formatter";
import { describeAreaSize, offlineText } from "@/i18n/offlineAreas";
import type { AreaUsage } from "@/services/maps/offlineAreas";
import { deleteOfflineArea, startAreaDownload, stopAreaDownload } from "@/store/offlineAreas";
import { useConnectivityStore } from "@/store/useConnectivityStore";
import { requestConfirmation, showToast } from "@/store/useFeedbackStore";
import { type AreaActivity, useOfflineAreaStore } from "@/store/useOfflineAreaStore";

type AreaState = keyof typeof offlineText.states;

const STATE_LOOKS: Record<
  AreaState,
  { action?: keyof typeof offlineText.actions; icon: IconName; tone: Tone }
> = {
  deleting: { icon: "trash-can-outline", tone: "neutral" },
  downloading: { action: "cancel", icon: "download-outline", tone: "primary" },
  failed: { action: "resume", icon: "alert-octagon-outline", tone: "error" },
  incomplete: { action: "resume", icon: "alert-outline", tone: "warning" },
  outdated: { action: "update", icon: "update", tone: "primary" },
  ready: { icon: "check-circle-outline", tone: "success" },
};

function getIdleState(
  area: OfflineArea,
  usage: AreaUsage | undefined,
  regions: readonly MapRegion[]
): AreaState {
  if (!isAreaDownloaded(area) || (usage && usage.tileCount < area.tileCount)) {
    return "incomplete";
  }
  return isAreaOutdated(area, regions) ? "outdated" : "ready";
}

function describeStorage(
  area: OfflineArea,
  usage: AreaUsage | undefined,
  activity: AreaActivity | undefined
): string {
  if (activity?.kind === "downloading") {
    return offlineText.progress(activity.storedFraction, area.byteCount);
  }
  if (!usage) {
    return offlineText.measuring;
  }
  return usage.tileCount < area.tileCount
    ? offlineText.partlyStored(usage.byteCount, area.byteCount)
    : offlineText.stored(usage.byteCount, formatTime(area.updatedAt, "date"));
}

function AreaThumbnail({ bounds }: { bounds: Bounds }): ReactNode {
  const { primary } = useColors();
  const { east, north, south, west } = bounds;
  const corners = [
    { lat: north, lon: west },
    { lat: north, lon: east },
    { lat: south, lon: east },
    { lat: south, lon: west },
  ];
  return (
    <TileBackdrop
      bounds={bounds}
      renderShapes={(viewport) => (
        <Polygon
          fill="none"
          points={getSvgPoints(viewport, corners)}
          stroke={primary}
          strokeWidth={1.5}
        />
      )}
      style={styles.thumbnail}
    />
  );
}

/** What an offline area really has on the disk, and the one action that its state allows. */
export function AreaCard({
  area,
  regions,
}: {
  area: OfflineArea;
  regions: readonly MapRegion[];
}): ReactNode {
  const services = useServices();
  const format = useFormatter();
  const isConnected = useConnectivityStore((state) => state.isConnected);
  const activity = useOfflineAreaStore((state) => state.activities[area.id]);
  const usage = useOfflineAreaStore((state) => state.usages[area.id]);
  const areaState = activity?.kind ?? getIdleState(area, usage, regions);
  const { action, icon, tone } = STATE_LOOKS[areaState];

  async function confirmDelete(): Promise<void> {
    if (await requestConfirmation(offlineText.confirmDelete(area.name))) {
      await deleteOfflineArea(services.files, area).catch(() =>
        showToast(offlineText.deleteFailed)
      );
    }
  }

  return (
    <Card>
      <Row style={styles.header}>
        <AreaThumbnail bounds={area.bounds} />
        <Fill>
          <Column gap="xs" style={styles.header}>
            <AppText style={styles.name} variant="bodyStrong">
              {area.name}
            </AppText>
            <Badge icon={icon} label={offlineText.states[areaState]} tone={tone} />
            <AppText color="secondaryText" variant="caption">
              {`${describeAreaSize(area.bounds, format)}\n${describeStorage(area, usage, activity)}`}
            </AppText>
          </Column>
        </Fill>
        <View style={styles.deleteButton}>
          <IconButton
            color="secondaryText"
            icon="trash-can-outline"
            isDisabled={areaState === "deleting"}
            label={offlineText.describeAction(commonText.delete, area.name)}
            onPress={confirmDelete}
          />
        </View>
      </Row>
      {isFullCoverage(area.coveredFraction) ? null : (
        <AppText color="secondaryText" variant="caption">
          {offlineText.coverage(area.coveredFraction)}
        </AppText>
      )}
      {activity?.kind === "downloading" ? (
        <View style={styles.bar}>
          <ProgressBar
            aria-label={area.name}
            progress={activity.storedFraction}
            style={styles.bar}
          />
        </View>
      ) : null}
      {activity?.kind === "failed" ? (
        <AppText color="error" role="alert" variant="caption">
          {offlineText.failures[activity.failure]}
        </AppText>
      ) : null}
      {action ? (
        <Button
          accessibilityLabel={offlineText.describeAction(offlineText.actions[action], area.name)}
          isDisabled={action !== "cancel" && !isConnected}
          label={offlineText.actions[action]}
          onPress={() =>
            action === "cancel" ? stopAreaDownload(area.id) : startAreaDownload(services, area)
          }
          variant="tonal"
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: Radius.pill, height: 6 },
  deleteButton: { position: "absolute", right: -Space.md, top: -Space.md },
  header: { alignItems: "flex-start" },
  name: { marginRight: Space.xxl },
  thumbnail: { borderRadius: Radius.icon, height: 88, width: 88 },
});
