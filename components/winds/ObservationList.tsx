import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import type { IconName } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { Row } from "@/components/ui/Stacks";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import {
  findSounding,
  getMeasurementUse,
  type ObservationKind,
  rebaseObservation,
  type WindObservation,
} from "@/domain/wind/observation";
import { useNow } from "@/hooks/useNow";
import type { WindContext } from "@/hooks/useWindContext";
import { commonText } from "@/i18n/common";
import { formatTime } from "@/i18n/formatter";
import { describeWindAge, windsText } from "@/i18n/winds";
import { showToast } from "@/store/useFeedbackStore";
import { useWindObservationStore } from "@/store/useWindObservationStore";
import { saveObservation } from "@/store/windInputs";
import { MAX_FORM_ROWS } from "./entry/soundingValues";
import { LayerList } from "./LayerList";

const text = windsText.observations;

const KIND_ICONS: Record<ObservationKind, IconName> = {
  flight: "airballoon-outline",
  pibal: "balloon",
  reading: "radio-handheld",
  sounding: "table-edit",
};

function getUse(
  observation: WindObservation,
  observations: readonly WindObservation[],
  context: WindContext
): keyof typeof text.use {
  if (observation.kind !== "sounding") {
    return getMeasurementUse(observation, { position: context.site, startAt: context.startAt });
  }
  if (findSounding([observation], context.site) === null) {
    return "tooFar";
  }
  return findSounding(observations, context.site) === observation ? "current" : "replaced";
}

function deleteObservation(id: string): void {
  const { observations, removeObservation, restoreObservation } =
    useWindObservationStore.getState();
  const index = observations.findIndex((observation) => observation.id === id);
  removeObservation(id);
  showToast(text.deleted, {
    label: commonText.undo,
    onPress: () => restoreObservation(observations[index], index),
  });
}

interface ObservationSheetProps {
  context: WindContext;
  observation: WindObservation;
  onClose: () => void;
  use: keyof typeof text.use;
}

function ObservationSheet({
  context,
  observation,
  onClose,
  use,
}: ObservationSheetProps): ReactNode {
  const { id, kind, layers, observedAt } = observation;
  const isInUse = use === "used" || use === "current";
  const closeAfter = (action: () => void) => () => {
    action();
    onClose();
  };
  return (
    <ModalSheet isVisible onClose={onClose} title={text.kind[kind]}>
      <Row gap="sm" isWrapping>
        <Badge label={text.use[use]} tone={isInUse ? "success" : "neutral"} />
        <Badge label={formatTime(observedAt, "dateTime", context.timeZone)} tone="neutral" />
      </Row>
      <LayerList groundM={use === "tooFar" ? null : context.site.groundM} layers={layers} />
      {kind === "sounding" && !isInUse ? (
        <Button
          label={text.applyHere}
          onPress={closeAfter(() =>
            saveObservation({
              ...rebaseObservation(observation, context.site.groundM),
              position: context.site,
            })
          )}
        />
      ) : null}
      {kind === "sounding" && use !== "tooFar" && layers.length <= MAX_FORM_ROWS ? (
        <Button
          label={commonText.edit}
          onPress={closeAfter(() => router.push({ params: { id }, pathname: "/winds/sounding" }))}
          variant="secondary"
        />
      ) : null}
      <Button
        label={commonText.delete}
        onPress={closeAfter(() => deleteObservation(id))}
        variant="danger"
      />
    </ModalSheet>
  );
}

interface ObservationListProps {
  context: WindContext;
  observations: readonly WindObservation[];
}

/** Says of each observation whether it applies here, and opens its layers. */
export function ObservationList({ context, observations }: ObservationListProps): ReactNode {
  const now = useNow(MILLIS_PER_MINUTE);
  const [openId, setOpenId] = useState<string | null>(null);
  const openObservation = observations.find((observation) => observation.id === openId);
  return (
    <>
      <ListGroup>
        {observations.map((observation) => {
          const { id, kind, layers, observedAt } = observation;
          const use = getUse(observation, observations, context);
          return (
            <ListRow
              icon={KIND_ICONS[kind]}
              key={id}
              onPress={() => setOpenId(id)}
              subtitle={text.summary(
                text.use[use],
                layers.length,
                describeWindAge(observedAt, now)
              )}
              title={text.kind[kind]}
              tone={use === "used" || use === "current" ? "success" : "neutral"}
            />
          );
        })}
      </ListGroup>
      {openObservation ? (
        <ObservationSheet
          context={context}
          observation={openObservation}
          onClose={() => setOpenId(null)}
          use={getUse(openObservation, observations, context)}
        />
      ) : null}
    </>
  );
}
