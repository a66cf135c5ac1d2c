import type { ReactNode } from "react";
import { openNewPlace } from "@/components/places/placeNavigation";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { MapSheet } from "@/components/ui/MapSheet";
import { Notice } from "@/components/ui/Notice";
import { Column, Fill, Row } from "@/components/ui/Stacks";
import { Stat } from "@/components/ui/Stat";
import type { SurfaceWindCondition } from "@/domain/assessment/landingConditions";
import { sortBySeverity } from "@/domain/assessment/level";
import type { RankedField } from "@/domain/assessment/rankFields";
import { useFieldDelivery } from "@/hooks/useFieldDelivery";
import { useFormatter } from "@/hooks/useFormatter";
import { useServices } from "@/hooks/useServices";
import { describeReason } from "@/i18n/assessment";
import {
  createFieldMessage,
  describeField,
  describeFieldReason,
  describeReach,
} from "@/i18n/fields";
import { landingText } from "@/i18n/landing";
import { formatMinuteFigure, IMMEDIATE_DESCENT_MIN } from "@/i18n/minutes";
import { useIntendedFieldStore } from "@/store/useIntendedFieldStore";
import { IntendedFieldButton } from "./IntendedFieldButton";
import { RankTile } from "./RankTile";
import { getReasonKey, ReasonRow } from "./ReasonRow";

const text = landingText.field;
const WIND_COLORS = {
  good: "text",
  unknown: "secondaryText",
  caution: "warning",
  poor: "error",
} as const;

interface FieldSheetProps {
  isInFlight: boolean;
  /** False once a newer prediction has dropped the field. Its rank and times are then out of date. */
  isRanked: boolean;
  landingWind: SurfaceWindCondition;
  onClose: () => void;
  ranked: RankedField;
  warning: ReactNode;
}

function FieldFigures({ isInFlight, landingWind, ranked }: FieldSheetProps): ReactNode {
  const format = useFormatter();
  const { descentStartMin, landingMin } = ranked.descent;
  const labels = isInFlight ? text.flightLabels : text.planLabels;
  return (
    <Row isSpread isWrapping>
      {isInFlight && descentStartMin < IMMEDIATE_DESCENT_MIN ? (
        <Stat label={text.immediateDescent.label} quantity={text.immediateDescent} />
      ) : (
        <Stat label={labels.descent} quantity={formatMinuteFigure(descentStartMin)} />
      )}
      <Stat label={labels.landing} quantity={formatMinuteFigure(landingMin)} />
      <Stat
        color={WIND_COLORS[landingWind.level]}
        label={text.landingWind}
        quantity={format.speed(landingWind.wind.speedMs)}
      />
    </Row>
  );
}

function FieldHeader(props: FieldSheetProps): ReactNode {
  const { isInFlight, isRanked, onClose, ranked, warning } = props;
  const { field, level, rank } = ranked;
  const format = useFormatter();
  const isIntended = useIntendedFieldStore((state) => state.field?.id === field.id);
  const intendedStatus = useFieldDelivery() ?? landingText.intended.status;
  return (
    <Column gap="sm">
      {warning}
      <Row>
        {isRanked ? <RankTile level={level} rank={rank} /> : null}
        <Fill>
          <AppText role="heading" variant="subheading">
            {describeField(field, format)}
          </AppText>
          <AppText color={isIntended ? "success" : "secondaryText"} variant="captionStrong">
            {isIntended ? intendedStatus : text.levels[level]}
          </AppText>
        </Fill>
        <IconButton icon="close" isLarge={isInFlight} label={text.back} onPress={onClose} />
      </Row>
      {isRanked ? <FieldFigures {...props} /> : <Notice {...text.dropped} tone="warning" />}
    </Column>
  );
}

export function FieldSheet(props: FieldSheetProps): ReactNode {
  const { isInFlight, isRanked, landingWind, ranked } = props;
  const { field, rank, reasons } = ranked;
  const format = useFormatter();
  const { sharing } = useServices();
  const reach = describeReach(ranked, format);
  return (
    <MapSheet
      footer={
        <IntendedFieldButton field={field} isInFlight={isInFlight} rank={isRanked ? rank : null} />
      }
      header={<FieldHeader {...props} />}
    >
      <ListGroup>
        {sortBySeverity([...reasons, landingWind]).map((reason) => (
          <ReasonRow
            key={getReasonKey(reason)}
            reason={reason}
            text={
              reason.kind === "surfaceWind"
                ? describeReason(reason, format)
                : describeFieldReason(reason, format)
            }
          />
        ))}
        {isRanked ? <ListRow icon="target" subtitle={reach.detail} title={reach.title} /> : null}
      </ListGroup>
      <Button
        icon="share-variant-outline"
        label={text.share}
        onPress={() => sharing.shareText(createFieldMessage(field, format))}
        variant="secondary"
      />
      <Button
        icon="map-marker-star-outline"
        label={text.savePlace}
        onPress={() => openNewPlace(field)}
        variant="secondary"
      />
    </MapSheet>
  );
}
