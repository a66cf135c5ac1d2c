import type { ReactNode } from "react";
import { openNewPlace } from "@/components/places/placeNavigation";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { MapSheet } from "@/components/ui/MapSheet";
import { Column, Fill, Row } from "@/components/ui/Stacks";
import { Stat } from "@/components/ui/Stat";
import type { RankedField } from "@/domain/assessment/rankFields";
import { formatCoordinates } from "@/domain/geo/coordinates";
import type { LatLon } from "@/domain/geo/position";
import { useFormatter } from "@/hooks/useFormatter";
import { useServices } from "@/hooks/useServices";
import { describeField, describeFieldReason, describeReach } from "@/i18n/fields";
import { formatMinuteFigure, landingText } from "@/i18n/landing";
import { showToast } from "@/store/useFeedbackStore";
import { useIntendedFieldStore } from "@/store/useIntendedFieldStore";
import { IntendedFieldButton } from "./IntendedFieldButton";
import { RankTile } from "./RankTile";
import { getReasonKey, ReasonRow } from "./ReasonRow";

const text = landingText.field;

function CopyAccessButton({ access }: { access: LatLon }): ReactNode {
  const { clipboard } = useServices();
  async function copyAccessPoint(): Promise<void> {
    await clipboard.setText(formatCoordinates(access, "decimal"));
    showToast(text.accessCopied);
  }
  return (
    <Button
      icon="content-copy"
      label={text.copyAccess}
      onPress={copyAccessPoint}
      variant="secondary"
    />
  );
}

interface FieldSheetProps {
  isInFlight: boolean;
  onClose: () => void;
  ranked: RankedField;
}

export function FieldSheet({ isInFlight, onClose, ranked }: FieldSheetProps): ReactNode {
  const format = useFormatter();
  const { approach, descent, field, level, rank, reasons } = ranked;
  const isIntended = useIntendedFieldStore((state) => state.field?.id === field.id);
  const reach = describeReach(ranked, format);
  const labels = isInFlight ? text.flightLabels : text.planLabels;
  const header = (
    <Column gap="sm">
      <Row>
        <RankTile level={level} rank={rank} />
        <Fill>
          <AppText role="heading" variant="subheading">
            {describeField(field, format)}
          </AppText>
          <AppText color={isIntended ? "success" : "secondaryText"} variant="captionStrong">
            {isIntended ? landingText.intended.status : text.levels[level]}
          </AppText>
        </Fill>
        <IconButton icon="close" isLarge={isInFlight} label={text.back} onPress={onClose} />
      </Row>
      <Row isSpread isWrapping>
        <Stat label={labels.descent} quantity={formatMinuteFigure(descent.descentStartMin)} />
        <Stat label={labels.landing} quantity={formatMinuteFigure(descent.landingMin)} />
        <Stat label={text.clearLength} quantity={format.distance(approach.clearLengthM)} />
      </Row>
    </Column>
  );
  return (
    <MapSheet
      footer={<IntendedFieldButton isInFlight={isInFlight} ranked={ranked} />}
      header={header}
    >
      <ListGroup>
        {reasons.map((reason) => (
          <ReasonRow
            key={getReasonKey(reason)}
            reason={reason}
            text={describeFieldReason(reason, format)}
          />
        ))}
        <ListRow icon="target" subtitle={reach.detail} title={reach.title} />
      </ListGroup>
      {field.access ? <CopyAccessButton access={field.access} /> : null}
      <Button
        icon="map-marker-star-outline"
        label={text.savePlace}
        onPress={() => openNewPlace(field)}
        variant="secondary"
      />
    </MapSheet>
  );
}
