import type { ReactNode } from "react";
import { Notice } from "@/components/ui/Notice";
import type { MapRegion } from "@/domain/maps/mapRegion";
import { isFullCoverage } from "@/domain/maps/offlineArea";
import type { AreaListingResult } from "@/hooks/useAreaListing";
import { commonText } from "@/i18n/common";
import { offlineText } from "@/i18n/offlineAreas";

const text = offlineText.picker;

interface AreaNoticeProps {
  nearestRegion: MapRegion | undefined;
  onRetry: () => void;
  onShowRegion: (region: MapRegion) => void;
  result: AreaListingResult;
}

/** Says why the framed area cannot be downloaded, or which part of it has no detail. */
export function AreaNotice({
  nearestRegion,
  onRetry,
  onShowRegion,
  result,
}: AreaNoticeProps): ReactNode {
  if (result.status === "offline") {
    return <Notice body={text.offline} icon="cloud-off-outline" tone="warning" />;
  }
  if (result.status === "failed") {
    return (
      <Notice
        action={{ label: commonText.retry, onPress: onRetry }}
        body={result.message}
        tone="error"
      />
    );
  }
  if (result.status !== "ready") {
    return null;
  }
  const { coveredFraction, tiles } = result.listing;
  if (coveredFraction === 0 || tiles.length === 0) {
    const action = nearestRegion && {
      label: text.showRegion(nearestRegion.name),
      onPress: () => onShowRegion(nearestRegion),
    };
    return <Notice action={action} body={text.noDetail} tone="warning" />;
  }
  if (!result.hasRoom) {
    return <Notice body={text.noRoom} tone="error" />;
  }
  return isFullCoverage(coveredFraction) ? null : (
    <Notice body={offlineText.coverage(coveredFraction)} tone="warning" />
  );
}
