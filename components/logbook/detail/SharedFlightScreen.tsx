import type { ReactNode } from "react";
import { ServerDataView } from "@/components/account/ServerDataView";
import { SignInPrompt } from "@/components/account/SignInPrompt";
import { SyncNotices } from "@/components/account/SyncNotices";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { getLaunchTimeZone } from "@/domain/logbook/flightList";
import type { TrackPoint } from "@/domain/recording/trackPoint";
import { useSharedFlight } from "@/hooks/account/useGroups";
import { useSharedReplay } from "@/hooks/logbook/useLogbook";
import { getFlightTitle, logbookText as text } from "@/i18n/logbook";
import type { ApiSchemas } from "@/services/api/client";
import { getSignedInAccount, useSessionStore } from "@/store/account/useSessionStore";
import { ReplayCard } from "../replay/ReplayCard";
import { FlightHeader } from "./FlightHeader";

function SharedFlight({
  flight,
  points,
}: {
  flight: ApiSchemas["SharedFlight"];
  points: TrackPoint[];
}): ReactNode {
  const replay = useSharedReplay(points, flight);
  const timeZone = getLaunchTimeZone(points);
  return (
    <>
      <FlightHeader
        distanceM={flight.distanceM}
        endedAt={flight.endedAt}
        maxAltitudeM={flight.maxAltitudeM}
        remarks={[text.shared.pilot(flight.pilot.displayName), flight.balloonName]}
        startedAt={flight.startedAt}
        timeZone={timeZone}
      />
      {replay ? (
        <ReplayCard replay={replay} timeZone={timeZone} />
      ) : (
        <Notice {...text.flight.noTrack} icon="map-marker-off-outline" />
      )}
    </>
  );
}

/** A group member's read-only view of a pilot's flight. */
export function SharedFlightScreen({
  flightId,
  pilotId,
}: {
  flightId: string;
  pilotId: string;
}): ReactNode {
  const isSignedIn = useSessionStore((state) => getSignedInAccount(state) !== null);
  const source = useSharedFlight(pilotId, flightId);
  const { data } = source;
  return (
    <Screen
      title={data ? getFlightTitle(data.flight, getLaunchTimeZone(data.points)) : text.shared.title}
    >
      {isSignedIn ? (
        <>
          <SyncNotices source={source} />
          <ServerDataView source={source}>
            {(shared) => <SharedFlight {...shared} />}
          </ServerDataView>
        </>
      ) : (
        <SignInPrompt />
      )}
    </Screen>
  );
}
