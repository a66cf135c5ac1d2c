import type { ReactNode } from "react";
import { clusterPositions } from "@/domain/chase/clusters";
import { getSignalState } from "@/domain/chase/signal";
import { getAgeMillis } from "@/domain/time/epoch";
import { useServerNow } from "@/hooks/chase/useSignal";
import { chaseText } from "@/i18n/chase";
import { formatAge } from "@/i18n/formatter";
import type { LiveMember } from "@/store/chase/useGroupFeedStore";
import { useMapViewStore } from "@/store/useMapViewStore";
import { PersonMarker } from "./PersonMarker";

const AGE_UPDATE_MILLIS = 10_000;
const MAX_CAPTION_COUNT = 12;

interface LiveMembersLayerProps {
  members: LiveMember[];
  /** Receives one member, or all members of a cluster. */
  onSelect?: (members: LiveMember[]) => void;
}

export function LiveMembersLayer({ members, onSelect }: LiveMembersLayerProps): ReactNode {
  const bounds = useMapViewStore((state) => state.lastBounds);
  const now = useServerNow(AGE_UPDATE_MILLIS);
  const clusters = bounds ? clusterPositions(members, bounds) : [];
  return clusters.map((cluster) => {
    const [member] = cluster;
    const onPress = onSelect && (() => onSelect(cluster));
    if (cluster.length > 1) {
      return (
        <PersonMarker
          content={cluster.length}
          key={member.userId}
          label={chaseText.live.cluster(cluster.length)}
          onPress={onPress}
          position={member}
          testID="live-cluster"
        />
      );
    }
    const ageMillis = getAgeMillis(member.t, now);
    const signal = getSignalState(ageMillis);
    const caption =
      signal === "live"
        ? member.displayName
        : `${chaseText.ago(formatAge(ageMillis))} · ${member.displayName}`;
    return (
      <PersonMarker
        caption={clusters.length <= MAX_CAPTION_COUNT ? caption : undefined}
        content={member.role}
        isLost={signal === "lost"}
        key={member.userId}
        label={caption}
        onPress={onPress}
        position={member}
        testID="live-member"
      />
    );
  });
}
