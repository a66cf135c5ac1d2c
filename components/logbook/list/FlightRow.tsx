import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { MapThumbnail } from "@/components/map/MapThumbnail";
import { AppText } from "@/components/ui/AppText";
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

export function FlightRow({ summary }: { summary: FlightSummary }): ReactNode {
  const format = useFormatter();
  const { balloonName, distanceM, durationMillis, id, startedAt, thumbnail } = summary;
  const timeZone = getLaunchTimeZone(thumbnail);
  const date = `${formatTime(startedAt, "day", timeZone)}, ${formatTime(startedAt, "time", timeZone)}`;
  const duration = formatFlightDuration(durationMillis);
  return (
    <ListGroup>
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
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  lines: { gap: Space.xs / 2 },
  row: { alignItems: "center", flexDirection: "row", gap: Space.md, padding: Space.sm },
  thumbnail: { borderRadius: Radius.icon, height: 80, width: 80 },
});
