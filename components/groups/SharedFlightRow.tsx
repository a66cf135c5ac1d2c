import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { MapThumbnail } from "@/components/map/MapThumbnail";
import { ListRow } from "@/components/ui/ListRow";
import { Radius } from "@/constants/Layout";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { getTimeZone } from "@/domain/time/timeZone";
import { useFormatter } from "@/hooks/useFormatter";
import { formatDuration, formatTime } from "@/i18n/formatter";
import type { ApiSchemas } from "@/services/api/client";
import { openSharedFlight } from "./routes";

export function SharedFlightRow({
  track: { flight, outline },
}: {
  track: ApiSchemas["SharedTrack"];
}): ReactNode {
  const format = useFormatter();
  const figures = [
    formatTime(flight.startedAt, "date", getTimeZone(outline[0])),
    formatDuration((flight.endedAt - flight.startedAt) / MILLIS_PER_MINUTE),
    format.distance(flight.distanceM).text,
  ];
  return (
    <ListRow
      leading={<MapThumbnail kind="flown" style={styles.thumbnail} track={outline} />}
      onPress={() => openSharedFlight(flight)}
      subtitle={figures.join(" · ")}
      title={[flight.pilot.displayName, flight.name || flight.balloonName]
        .filter(Boolean)
        .join(" · ")}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: Radius.icon, height: 56, width: 56 },
});
