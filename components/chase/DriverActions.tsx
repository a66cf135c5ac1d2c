import { router } from "expo-router";
import type { ReactNode } from "react";
import { getNewOfflineAreaHref } from "@/components/offline/offlineAreaHref";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { expandBounds, getBounds } from "@/domain/geo/bounds";
import { formatCoordinates } from "@/domain/geo/coordinates";
import { getEllipseOutline } from "@/domain/geo/geodesy";
import type { LatLon } from "@/domain/geo/position";
import { useServices } from "@/hooks/useServices";
import { chaseText } from "@/i18n/chase";
import { getPilotView } from "@/store/chase/pilotView";
import { getServerTime } from "@/store/chase/serverClock";
import { useChaseStore } from "@/store/chase/useChaseStore";
import { showToast } from "@/store/useFeedbackStore";

const DOWNLOAD_MARGIN_M = 3000;
const text = chaseText.driver;

export function DriverActions({
  destination,
  onDone,
  pilotName,
}: {
  destination: LatLon;
  onDone: () => void;
  pilotName: string;
}): ReactNode {
  const services = useServices();
  const coordinates = formatCoordinates(destination);

  async function copyCoordinates(): Promise<void> {
    await services.clipboard.setText(coordinates);
    showToast(text.copied);
    onDone();
  }

  function downloadMap(): void {
    const chase = useChaseStore.getState();
    const estimates = [
      chase.partnerPlan?.estimate,
      getPilotView(chase, getServerTime(services)).estimate,
    ];
    const points = estimates.flatMap((estimate) => [
      ...(estimate?.track ?? []),
      ...(estimate?.calibratedEllipse ? getEllipseOutline(estimate.calibratedEllipse) : []),
    ]);
    onDone();
    router.push(
      getNewOfflineAreaHref(
        expandBounds(getBounds([destination, ...points]), DOWNLOAD_MARGIN_M),
        text.areaName(pilotName)
      )
    );
  }

  return (
    <ListGroup>
      <ListRow
        icon="content-copy"
        onPress={copyCoordinates}
        subtitle={coordinates}
        title={text.copy}
      />
      <ListRow
        icon="download-outline"
        onPress={downloadMap}
        subtitle={text.downloadHint}
        title={text.download}
      />
    </ListGroup>
  );
}
