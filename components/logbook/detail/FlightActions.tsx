import type { ReactNode } from "react";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Spinner } from "@/components/ui/Spinner";
import { useFlightShares } from "@/hooks/account/useGroups";
import { useFileExport } from "@/hooks/logbook/useFileExport";
import { useServices } from "@/hooks/useServices";
import { logbookText as text } from "@/i18n/logbook";
import type { SavedFlight } from "@/services/flights/savedFlights";
import { getSignedInAccount, useSessionStore } from "@/store/account/useSessionStore";
import { shareFlightGpx } from "../exportFiles";
import { openFlightSharing } from "../routes";

export function FlightActions({ saved }: { saved: SavedFlight }): ReactNode {
  const services = useServices();
  const { id, pointCount } = saved.summary;
  const isSignedIn = useSessionStore((state) => getSignedInAccount(state) !== null);
  const groupIds = useFlightShares(id).data;
  const { isExporting, startExport } = useFileExport(() => shareFlightGpx(services, saved));
  const shareStatus = groupIds && text.share.describe(groupIds.length);
  return (
    <ListGroup>
      <ListRow
        icon="account-group-outline"
        onPress={() => openFlightSharing(id)}
        subtitle={isSignedIn ? shareStatus : text.share.signedOut}
        title={text.share.action}
      />
      <ListRow
        icon="file-export-outline"
        onPress={startExport}
        subtitle={text.gpx.describe(pointCount)}
        title={text.gpx.action}
        trailing={isExporting ? <Spinner /> : null}
      />
    </ListGroup>
  );
}
