import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Stacks";
import { Stat } from "@/components/ui/Stat";
import { Space } from "@/constants/Layout";
import { useInstruments } from "@/hooks/useInstruments";
import { flyText } from "@/i18n/fly";
import { HeadingArrow } from "./HeadingArrow";
import { TrendArrow } from "./TrendArrow";

const text = flyText.instruments;
const ARROW_SIZE = 32;

function InstrumentTile({
  arrow,
  ...statProps
}: ComponentProps<typeof Stat> & { arrow?: ReactNode }): ReactNode {
  return (
    <Card style={styles.tile}>
      <Stat hasLargeCaptions size="instrument" {...statProps} />
      <View style={styles.arrow}>{arrow}</View>
    </Card>
  );
}

/** One tile for each instrument. The tiles share the height that the screen has left. */
export function TabletInstrumentCards(): ReactNode {
  const { color, heightReference, isStale, reading, values } = useInstruments();
  const current = isStale ? null : reading;
  const headingDeg = current?.headingDeg ?? null;
  return (
    <>
      <Row style={styles.row}>
        <InstrumentTile
          color={color}
          label={text.altitude}
          quantity={values.altitude}
          size="tabletInstrument"
        />
      </Row>
      <Row style={styles.row}>
        <InstrumentTile
          color={color}
          label={text.heightSuffixes[heightReference]}
          quantity={values.height}
        />
        <InstrumentTile
          arrow={
            <TrendArrow size={ARROW_SIZE} verticalSpeedMs={current?.verticalSpeedMs ?? null} />
          }
          color={color}
          label={text.vertical}
          quantity={values.verticalSpeed}
        />
      </Row>
      <Row style={styles.row}>
        <InstrumentTile color={color} label={text.groundSpeed} quantity={values.groundSpeed} />
        <InstrumentTile
          arrow={
            headingDeg === null ? null : <HeadingArrow headingDeg={headingDeg} size={ARROW_SIZE} />
          }
          color={color}
          label={text.heading}
          quantity={values.heading}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  arrow: { position: "absolute", right: Space.lg, top: Space.lg },
  row: { alignItems: "stretch", flexGrow: 1 },
  tile: { flex: 1, justifyContent: "center" },
});
