import type { ReactNode } from "react";
import { DeferredUpdate } from "@/components/ui/DeferredUpdate";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useSavedFlight } from "@/hooks/logbook/useLogbook";
import { commonText } from "@/i18n/common";
import { logbookText } from "@/i18n/logbook";
import type { SavedFlight } from "@/services/flights/savedFlights";
import { returnToLogbook } from "../routes";
import { DeleteFlightButton } from "./DeleteFlightButton";

const text = logbookText.flight;

interface SavedFlightGateProps {
  /** Returns the whole screen. */
  children: (saved: SavedFlight) => ReactNode;
  flightId: string;
}

/** Shows a loading, missing or failed screen until the flight has been read. */
export function SavedFlightGate({ children, flightId }: SavedFlightGateProps): ReactNode {
  const { data: saved, isError, isPending, refetch } = useSavedFlight(flightId);
  if (saved) {
    return <DeferredUpdate>{children(saved)}</DeferredUpdate>;
  }
  return (
    <Screen title={text.title}>
      {isPending ? <LoadingState /> : null}
      {isError ? (
        <EmptyState
          {...text.failed}
          action={{ label: commonText.retry, onPress: refetch }}
          icon="alert-outline"
        >
          <DeleteFlightButton flightId={flightId} />
        </EmptyState>
      ) : null}
      {isPending || isError ? null : (
        <EmptyState
          {...text.missing}
          action={{ label: text.openLogbook, onPress: returnToLogbook }}
          icon="book-open-outline"
        />
      )}
    </Screen>
  );
}
