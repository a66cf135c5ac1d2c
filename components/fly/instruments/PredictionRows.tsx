import { router } from "expo-router";
import type { ReactNode } from "react";
import { summarizePrediction, summarizeSteering } from "@/components/fly/predictionSummary";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { useFormatter } from "@/hooks/useFormatter";
import { useInstruments } from "@/hooks/useInstruments";
import { useLivePredictionStore } from "@/store/useLivePredictionStore";

function openMap(): void {
  router.navigate("/");
}

export function PredictionRows(): ReactNode {
  const format = useFormatter();
  const { isStale } = useInstruments();
  const landing = useLivePredictionStore((state) => state.landing);
  const steering = landing && !isStale ? summarizeSteering(landing, format) : null;
  return (
    <ListGroup>
      {steering ? <ListRow icon="flag-variant" onPress={openMap} {...steering} /> : null}
      <ListRow
        icon="bullseye-arrow"
        onPress={openMap}
        {...summarizePrediction(landing, { hasTakenOff: true, isStale }, format)}
      />
    </ListGroup>
  );
}
