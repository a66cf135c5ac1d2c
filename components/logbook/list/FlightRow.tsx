import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MapThumbnail } from "@/components/map/MapThumbnail";
import { AppText } from "@/components/ui/AppText";
import { DeferredMount } from "@/components/ui/DeferredMount";
import { Icon } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListGroup";
import { Fill } from "@/components/ui/Stacks";
import { Touchable } from "@/components/ui/Touchable";
import { Radius, Space } from "@/constants/Layout";
import { getLaunchTimeZone } from "@/domain/logbook/flightList";
import type { FlightSummary } from "@/domain/recording/flightSummary";
import { useFormatter } from "@/hooks/useFormatter";
import { formatTime } from "@/i18n/formatter";
import { formatFlightDuration, getFlightTitle } from "@/i18n/logbook";
import { openFlight } from "../routes";

const THUMBNAIL_SIZE = 80;

function FlightRowContent({ summary }: { summary: FlightSummary }): ReactNode {
  const format = useFormatter();
  const { balloonName, distanceM, durationMillis, id, startedAt, thumbnail } = summary;
  const timeZone = getLaunchTimeZone(thumbnail);
  const date = `${formatTime(startedAt, "day", timeZone)}, ${formatTime(startedAt, "time", timeZone)}`;
  const duration = formatFlightDuration(durationMillis);
  return (
    <Touchable onPress={() => openFlight(id)} style={styles.row}>
      <MapThumbnail kind="flown" style={styles.thumbnail} track={thumbnail} />
      <Fill style={styles.lines}>
        <AppText numberOfLines={2} variant="bodyStrong">
          {getFlightTitle(summary, timeZone)}
        </AppText>
        <AppText color="secondaryText" numberOfLines={3} variant="caption">
          {balloonName ? `${date} · ${balloonName}` : date}
        </AppText>
        <AppText variant="captionStrong">
          {thumbnail.length > 0 ? `${duration} · ${format.distance(distanceM).text}` : duration}
        </AppText>
      </Fill>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

/** FlashList mounts and measures its rows in one block, so the content follows the empty frame. */
export function FlightRow({ summary }: { summary: FlightSummary }): ReactNode {
  return (
    <ListGroup>
      <View style={styles.frame}>
        <DeferredMount>
          <FlightRowContent summary={summary} />
        </DeferredMount>
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: THUMBNAIL_SIZE + 2 * Space.sm },
  lines: { gap: Space.xs / 2 },
  row: { alignItems: "center", flexDirection: "row", gap: Space.md, padding: Space.sm },
  thumbnail: { borderRadius: Radius.icon, height: THUMBNAIL_SIZE, width: THUMBNAIL_SIZE },
});
