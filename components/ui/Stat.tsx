import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Space } from "@/constants/Layout";
import { commonText } from "@/i18n/common";
import { AppText, type ColorName } from "./AppText";

interface StatProps {
  color?: ColorName;
  /** Enlarges the label and the unit, for a screen that is read at arm's length. */
  hasLargeCaptions?: boolean;
  /** Puts the unit under the numeral, so that a row of changing figures stays on one line. */
  isUnitBelow?: boolean;
  label: string;
  /** Null is shown as a dash and announced as unknown. */
  quantity: { unit?: string; value: string } | null;
  size?: "figure" | "figureLarge" | "instrument" | "tabletInstrument";
}

/** A heavy numeral under a small label. */
export function Stat({
  color = "text",
  hasLargeCaptions,
  isUnitBelow,
  label,
  quantity,
  size = "figure",
}: StatProps): ReactNode {
  const spokenValue = quantity
    ? `${quantity.value} ${quantity.unit ?? ""}`.trim()
    : commonText.unknown;
  return (
    <View accessible aria-label={`${label}: ${spokenValue}`} role="group">
      <AppText color="secondaryText" variant={hasLargeCaptions ? "labelLarge" : "label"}>
        {label}
      </AppText>
      <View style={isUnitBelow ? null : styles.figure}>
        <AppText color={quantity ? color : "secondaryText"} variant={size}>
          {quantity?.value ?? "–"}
        </AppText>
        {quantity?.unit ? (
          <AppText color="secondaryText" variant={hasLargeCaptions ? "heading" : "captionStrong"}>
            {quantity.unit}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: "baseline", columnGap: Space.xs, flexDirection: "row", flexWrap: "wrap" },
});
