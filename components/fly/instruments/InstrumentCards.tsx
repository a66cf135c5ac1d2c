import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Stacks";
import { Stat } from "@/components/ui/Stat";
import { Space } from "@/constants/Layout";
import { MAX_FONT_SCALE } from "@/constants/Typography";
import { type Instruments, useInstruments } from "@/hooks/useInstruments";
import { flyText } from "@/i18n/fly";
import { HeadingArrow } from "./HeadingArrow";
import { TrendArrow } from "./TrendArrow";

const text = flyText.instruments;
/** The largest numerals fit beside the vertical speed only within these limits. */
const MIN_FULL_SIZE_WIDTH = 290;
const MAX_FULL_SIZE_CHARACTER_COUNT = 5;

function HeightLine({
  instruments: { color, heightReference, values },
}: {
  instruments: Instruments;
}): ReactNode {
  if (!values.height) {
    return <AppText color="secondaryText">{text.unknownGround}</AppText>;
  }
  return (
    <AppText color="secondaryText">
      <AppText color={color} variant="subheading">
        {values.height.text}
      </AppText>
      {` ${text.heightSuffixes[heightReference]}`}
    </AppText>
  );
}

export function InstrumentCards(): ReactNode {
  const instruments = useInstruments();
  const { color, isStale, reading, values } = instruments;
  const current = isStale ? null : reading;
  const [width, setWidth] = useState(MIN_FULL_SIZE_WIDTH);
  const isFullSize =
    width >= MIN_FULL_SIZE_WIDTH &&
    (values.altitude?.value.length ?? 0) <= MAX_FULL_SIZE_CHARACTER_COUNT;
  const isStacked = useWindowDimensions().fontScale > MAX_FONT_SCALE.large;
  const verticalStyle = isFullSize ? styles.vertical : styles.compactVertical;
  return (
    <>
      <Card style={styles.altitudeCard}>
        <Row
          gap="xs"
          isSpread
          isWrapping
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
        >
          <View style={styles.altitude}>
            <Stat
              color={color}
              label={text.altitude}
              quantity={values.altitude}
              size={isFullSize ? "instrument" : "figureLarge"}
            />
            <HeightLine instruments={instruments} />
          </View>
          <View style={isStacked ? styles.stackedVertical : verticalStyle}>
            <TrendArrow verticalSpeedMs={current?.verticalSpeedMs ?? null} />
            <Stat
              color={color}
              isUnitBelow={!(isFullSize || isStacked)}
              label={text.vertical}
              quantity={values.verticalSpeed}
            />
          </View>
        </Row>
      </Card>
      <Row isWrapping style={styles.pair}>
        <Card style={styles.half}>
          <Stat
            color={color}
            label={text.groundSpeed}
            quantity={values.groundSpeed}
            size="figureLarge"
          />
        </Card>
        <Card style={styles.half}>
          <Row gap="xs" isSpread>
            <Stat color={color} label={text.heading} quantity={values.heading} size="figureLarge" />
            {current && current.headingDeg !== null ? (
              <HeadingArrow headingDeg={current.headingDeg} />
            ) : null}
          </Row>
        </Card>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  altitude: { gap: Space.xs, maxWidth: "100%" },
  altitudeCard: { gap: 0, paddingVertical: Space.md },
  compactVertical: { alignItems: "center", flexDirection: "row" },
  half: {
    flexBasis: 0,
    flexGrow: 1,
    justifyContent: "flex-end",
    minWidth: 136,
    paddingRight: Space.sm,
    paddingVertical: Space.md,
  },
  pair: { alignItems: "stretch" },
  stackedVertical: {
    alignItems: "center",
    flexDirection: "row-reverse",
    justifyContent: "space-between",
    width: "100%",
  },
  vertical: { alignItems: "flex-start" },
});
