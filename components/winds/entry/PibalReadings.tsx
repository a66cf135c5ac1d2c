import { useFormikContext } from "formik";
import { memo, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from "react-native";
import { NumberField } from "@/components/forms/TextField";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ListGroup } from "@/components/ui/ListGroup";
import { Column, Fill, Row } from "@/components/ui/Stacks";
import { Space, TouchTarget } from "@/constants/Layout";
import { MAX_FONT_SCALE } from "@/constants/Typography";
import { MILLIS_PER_SECOND } from "@/domain/time/epoch";
import { getPibalLayers } from "@/domain/wind/pibal";
import { CALM_SPEED_MS } from "@/domain/wind/windTable";
import { useFormatter } from "@/hooks/useFormatter";
import { formatMinutesAndSeconds, windEntryText } from "@/i18n/windEntry";
import { describeWind, windsText } from "@/i18n/winds";
import { useWindPreferencesStore } from "@/store/useWindPreferencesStore";
import { WindArrow } from "../WindArrow";
import {
  convertPibalValues,
  EMPTY_READING,
  MAX_READING_COUNT,
  type PibalValues,
} from "./pibalValues";

const text = windEntryText.pibal;
const FIELD_NAMES = ["azimuth", "elevation"] as const;
/** Fits "20:00" at the standard text size. */
const TIME_COLUMN_WIDTH = 48;

function useTimeColumnStyle(): ViewStyle {
  const { fontScale } = useWindowDimensions();
  return { width: TIME_COLUMN_WIDTH * Math.min(fontScale, MAX_FONT_SCALE.large) };
}

interface ReadingProps {
  /** Undefined, like `windText`, while the reading is incomplete. */
  directionDeg: number | undefined;
  index: number;
  isCalm: boolean;
  time: string;
  windText: string | undefined;
}

function Reading({ directionDeg, index, isCalm, time, windText }: ReadingProps): ReactNode {
  const timeColumn = useTimeColumnStyle();
  return (
    <Column gap="sm" style={styles.reading}>
      <Row gap="sm" style={styles.fields}>
        <Row style={[timeColumn, styles.time]}>
          <AppText
            maxFontSizeMultiplier={MAX_FONT_SCALE.large}
            testID="compact-text"
            variant="bodyStrong"
          >
            {time}
          </AppText>
        </Row>
        {FIELD_NAMES.map((name) => (
          <Fill key={name}>
            <NumberField
              isLabelHidden
              label={text.fieldAt(text[name], time)}
              name={`readings[${index}].${name}`}
              unit="°"
            />
          </Fill>
        ))}
      </Row>
      {directionDeg === undefined ? null : (
        <Row gap="sm">
          <WindArrow directionDeg={directionDeg} isCalm={isCalm} />
          <Fill>
            <AppText variant="captionStrong">{windText}</AppText>
          </Fill>
        </Row>
      )}
    </Column>
  );
}

const ReadingRow = memo(Reading);

/** A row for each reading, with the wind that it gives as soon as it is complete. */
export function PibalReadings({ declinationDeg }: { declinationDeg: number }): ReactNode {
  const { setFieldValue, values } = useFormikContext<PibalValues>();
  const format = useFormatter();
  const sense = useWindPreferencesStore((state) => state.directionSense);
  const timeColumn = useTimeColumnStyle();
  const ascent = convertPibalValues(values, declinationDeg);
  const layers = ascent ? getPibalLayers({ ...ascent, groundM: 0, releasedAt: 0 }) : [];
  const rows = values.readings.map((_, index) => {
    const elapsedSeconds = (index + 1) * values.intervalSeconds;
    const layer = layers.find(({ validAt }) => validAt === elapsedSeconds * MILLIS_PER_SECOND);
    return { index, layer, time: formatMinutesAndSeconds(elapsedSeconds) };
  });
  return (
    <ListGroup>
      <Row aria-hidden gap="sm" style={styles.reading}>
        <View style={timeColumn} />
        {FIELD_NAMES.map((name) => (
          <Fill key={name}>
            <AppText
              color="secondaryText"
              maxFontSizeMultiplier={MAX_FONT_SCALE.large}
              testID="compact-text"
              variant="captionStrong"
            >
              {text[name]}
            </AppText>
          </Fill>
        ))}
      </Row>
      {rows.map(({ index, layer, time }) => (
        <ReadingRow
          directionDeg={layer?.directionDeg}
          index={index}
          isCalm={layer !== undefined && layer.speedMs < CALM_SPEED_MS}
          key={time}
          time={time}
          windText={
            layer &&
            `${windsText.agl(format.altitude(layer.altitudeM).text)}: ${describeWind(layer, sense, format)}`
          }
        />
      ))}
      <Button
        icon="plus"
        isDisabled={rows.length >= MAX_READING_COUNT}
        label={text.addReading}
        onPress={() => setFieldValue("readings", [...values.readings, EMPTY_READING])}
        variant="text"
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: "flex-start" },
  reading: { padding: Space.md },
  time: { minHeight: TouchTarget.standard },
});
