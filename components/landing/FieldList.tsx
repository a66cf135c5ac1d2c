import { router } from "expo-router";
import type { ReactNode } from "react";
import { getNewOfflineAreaHref } from "@/components/offline/offlineAreaHref";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import type { LandingAssessment } from "@/domain/assessment/assessLanding";
import type { Bounds } from "@/domain/geo/position";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { levelLabels } from "@/i18n/assessment";
import { describeField, summarizeField } from "@/i18n/fields";
import { landingText } from "@/i18n/landing";
import { useIntendedFieldStore } from "@/store/useIntendedFieldStore";
import { clearIntendedField } from "./IntendedFieldButton";
import { RankTile } from "./RankTile";

function NoFieldsNotice({
  bounds,
  isAssessed,
}: {
  bounds: Bounds;
  isAssessed: boolean;
}): ReactNode {
  if (isAssessed) {
    return <Notice {...landingText.fields.none} tone="warning" />;
  }
  const { action, ...text } = landingText.fields.notAssessed;
  return (
    <Notice
      {...text}
      action={{ label: action, onPress: () => router.push(getNewOfflineAreaHref(bounds)) }}
      icon="map-outline"
    />
  );
}

interface FieldListProps {
  assessment: LandingAssessment;
  bounds: Bounds;
  isInFlight: boolean;
  onSelect: (fieldId: string) => void;
}

export function FieldList({ assessment, bounds, isInFlight, onSelect }: FieldListProps): ReactNode {
  const format = useFormatter();
  const { success } = useColors();
  const intendedId = useIntendedFieldStore((state) => state.field?.id);
  const { fields, verdict } = assessment;
  const { intended } = landingText;
  return (
    <>
      {intendedId && !fields.some(({ field }) => field.id === intendedId) ? (
        <Notice
          {...intended.outOfReach}
          action={{ label: intended.clear, onPress: clearIntendedField }}
          icon="flag-outline"
          tone="warning"
        />
      ) : null}
      {fields.length === 0 ? (
        <NoFieldsNotice bounds={bounds} isAssessed={verdict.kind !== "notAssessed"} />
      ) : (
        <ListGroup>
          {fields.map((ranked) => {
            const { field, level, rank } = ranked;
            const name = describeField(field, format);
            const summary = summarizeField(ranked, isInFlight, format);
            const isIntended = field.id === intendedId;
            return (
              <ListRow
                accessibilityLabel={landingText.fields.row(
                  rank,
                  name,
                  isIntended ? intended.marker : levelLabels[level],
                  summary
                )}
                key={field.id}
                leading={<RankTile level={level} rank={rank} />}
                onPress={() => onSelect(field.id)}
                subtitle={summary}
                title={name}
                trailing={isIntended ? <Icon color={success} name="flag" /> : null}
              />
            );
          })}
        </ListGroup>
      )}
      <ListGroup>
        <ListRow
          icon="map-marker-star-outline"
          onPress={() => router.push("/places")}
          subtitle={landingText.fields.placesHint}
          title={landingText.fields.places}
        />
      </ListGroup>
      <AppText color="secondaryText" variant="caption">
        {landingText.fields.footnote}
      </AppText>
    </>
  );
}
