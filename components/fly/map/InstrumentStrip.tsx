import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Stacks";
import { MAX_FONT_SCALE } from "@/constants/Typography";
import { useInstruments } from "@/hooks/useInstruments";
import { commonText } from "@/i18n/common";
import { flyText } from "@/i18n/fly";
import type { Quantity } from "@/i18n/formatter";

/** A narrower strip leaves the speed to the Fly tab, so that it stays on one line. */
const MIN_FULL_STRIP_WIDTH = 330;

const text = flyText.instruments;

interface ReadingProps {
  /** What an altitude is measured from. The other units speak for themselves. */
  datum?: string;
  label: string;
  quantity: Quantity | null;
}

function Reading({ datum, label, quantity }: ReadingProps): ReactNode {
  const { color } = useInstruments();
  const spokenValue = quantity ? `${quantity.value} ${quantity.unit}` : commonText.unknown;
  return (
    <View accessible aria-label={`${label}: ${spokenValue}`} role="group">
      <AppText color={color} variant="figure">
        {quantity?.value ?? "–"}
      </AppText>
      <AppText
        color="secondaryText"
        maxFontSizeMultiplier={MAX_FONT_SCALE.large}
        testID="compact-text"
        variant="captionStrong"
      >
        {quantity ? [quantity.unit, datum].filter(Boolean).join(" ") : (datum ?? label)}
      </AppText>
    </View>
  );
}

export function InstrumentStrip(): ReactNode {
  const { heightReference, values } = useInstruments();
  const [width, setWidth] = useState(MIN_FULL_STRIP_WIDTH);
  const heightDatum = text.heightDatums[heightReference];
  return (
    <Row
      gap="sm"
      isSpread
      isWrapping
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Reading datum={text.msl} label={text.altitude} quantity={values.altitude} />
      <Reading datum={heightDatum} label={heightDatum} quantity={values.height} />
      <Reading label={text.vertical} quantity={values.verticalSpeed} />
      {width >= MIN_FULL_STRIP_WIDTH ? (
        <Reading label={text.groundSpeed} quantity={values.groundSpeed} />
      ) : null}
    </Row>
  );
}
