import { router } from "expo-router";
import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { AppText } from "@/components/ui/AppText";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Space } from "@/constants/Layout";
import type { AssessedLanding } from "@/hooks/useLandingAssessment";
import { landingText } from "@/i18n/landing";
import { useIntendedFieldStore } from "@/store/useIntendedFieldStore";
import { EllipseLegend } from "./EllipseLegend";
import { FieldRow } from "./FieldRow";
import { MissingMapNotice } from "./MissingMapNotice";

const text = landingText.fields;

function NoFieldsNotice({ landing }: { landing: AssessedLanding }): ReactNode {
  return landing.assessment.verdict.kind === "notAssessed" ? (
    <MissingMapNotice prediction={landing.prediction} />
  ) : (
    <Notice {...text.none} tone="warning" />
  );
}

interface FieldListProps {
  isInFlight: boolean;
  landing: AssessedLanding;
  onSelect: (fieldId: string) => void;
}

export function FieldList({ isInFlight, landing, onSelect }: FieldListProps): ReactNode {
  const intendedId = useIntendedFieldStore((state) => state.field?.id);
  const { fields } = landing.assessment;
  return (
    <>
      {fields.length === 0 ? (
        <NoFieldsNotice landing={landing} />
      ) : (
        <View style={styles.rows}>
          {fields.map((ranked) => (
            <Fragment key={ranked.field.id}>
              <FieldRow
                isInFlight={isInFlight}
                isIntended={ranked.field.id === intendedId}
                onPress={() => onSelect(ranked.field.id)}
                ranked={ranked}
              />
              <Divider bold />
            </Fragment>
          ))}
        </View>
      )}
      <EllipseLegend isInFlight={isInFlight} />
      <ListGroup>
        <ListRow
          icon="map-marker-star-outline"
          onPress={() => router.push("/places")}
          subtitle={text.placesHint}
          title={text.places}
        />
      </ListGroup>
      <AppText color="secondaryText" variant="caption">
        {text.footnote}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ rows: { marginTop: -Space.sm } });
