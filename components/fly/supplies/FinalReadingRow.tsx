import { type ReactNode, useState } from "react";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import type { BalloonProfile } from "@/domain/balloon/balloonProfile";
import { findSupplyInUse, getSupplies } from "@/domain/consumables/supplies";
import type { Flight } from "@/domain/recording/flight";
import { useUsedAmountText } from "@/hooks/useSupplyUnit";
import { supplyText } from "@/i18n/supplies";
import { SupplyEntrySheet } from "./SupplyEntrySheet";

/** Lets the pilot read the gauges after the landing, so that the logbook has the whole use. */
export function FinalReadingRow({
  flight,
  profile,
}: {
  flight: Flight;
  profile: BalloonProfile;
}): ReactNode {
  const [openSupplyId, setOpenSupplyId] = useState<string | null>(null);
  const { events } = flight;
  const usedAmount = useUsedAmountText(flight, profile);
  return (
    <>
      <ListGroup>
        <ListRow
          icon={profile.type === "gas" ? "sack" : "propane-tank-outline"}
          onPress={() => setOpenSupplyId(findSupplyInUse(getSupplies(profile, events), events).id)}
          subtitle={supplyText.finalReading(usedAmount)}
          title={supplyText.logActions[profile.type]}
        />
      </ListGroup>
      {openSupplyId ? (
        <SupplyEntrySheet
          events={events}
          onClose={() => setOpenSupplyId(null)}
          onSelect={setOpenSupplyId}
          profile={profile}
          supplyId={openSupplyId}
        />
      ) : null}
    </>
  );
}
