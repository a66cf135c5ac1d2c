import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { AltitudeDisplay } from "@/components/plan/altitude/chartScales";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { getToneColors } from "@/constants/Colors";
import { Radius, Space, TouchTarget } from "@/constants/Layout";
import { MAX_FONT_SCALE } from "@/constants/Typography";
import type { VariantSummary } from "@/domain/solvers/planVariants";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import type { PlanVariant } from "@/hooks/usePlanVariants";
import { formatShare } from "@/i18n/assessment";
import { commonText } from "@/i18n/common";
import { formatNumber } from "@/i18n/formatter";
import { compareText } from "@/i18n/planTools";
import { ColorLabel } from "../LabelMarker";
import { describeDrift, getVariantStatus } from "../variantStatus";
import { PROFILE_LETTERS } from "./profileNames";

const STATUS_ICON_SIZE = 20;
const UNKNOWN_FIGURE = "–";

interface CellProps {
  column: "profile" | "lands" | "figure";
  detail?: string;
  isHeading?: boolean;
  text: string;
}

function Cell({ column, detail, isHeading = false, text }: CellProps): ReactNode {
  const textProps = { maxFontSizeMultiplier: MAX_FONT_SCALE.large, testID: "compact-text" };
  return (
    <View style={styles[column]}>
      <AppText
        {...textProps}
        color={isHeading ? "secondaryText" : "text"}
        numberOfLines={2}
        variant={isHeading ? "label" : "captionStrong"}
      >
        {text}
      </AppText>
      {detail ? (
        <AppText {...textProps} color="secondaryText" variant="caption">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

/** Returns the share of forest, water and town within the assessed ground, or null without any. */
function formatAvoidShare(summary: VariantSummary | null): string | null {
  if (
    !summary ||
    summary.area.verdict.kind === "notAssessed" ||
    summary.area.shares.notAssessed >= 1
  ) {
    return null;
  }
  const { cover, notAssessed } = summary.area.shares;
  return formatShare((cover.forest + cover.water + cover.builtUp) / (1 - notAssessed));
}

interface ProfileTableProps {
  display: AltitudeDisplay;
  onSelect: (index: number) => void;
  selectedIndex: number;
  variants: readonly PlanVariant[];
}

export function ProfileTable({
  display,
  onSelect,
  selectedIndex,
  variants,
}: ProfileTableProps): ReactNode {
  const colors = useColors();
  const format = useFormatter();
  const { columns } = compareText;
  return (
    <View>
      <View aria-hidden style={[styles.row, styles.headingRow]}>
        <View style={styles.letter} />
        <Cell column="profile" isHeading text={display.label} />
        <Cell column="lands" isHeading text={columns.lands} />
        <Cell column="figure" isHeading text={columns.wind} />
        <Cell column="figure" isHeading text={columns.avoid} />
        <View style={styles.status} />
      </View>
      <View aria-label={compareText.profiles} role="radiogroup">
        {variants.map((variant, index) => {
          const { plan, summary } = variant;
          const letter = PROFILE_LETTERS[index];
          const altitudes = plan.altitudeSteps
            .map((step) => formatNumber(display.toFigure(step.altitudeM)))
            .join(" › ");
          const drift = describeDrift(variant, format);
          const wind = summary && format.speed(summary.landingWind.speedMs);
          const avoid = formatAvoidShare(summary);
          const status = getVariantStatus(summary);
          const name = compareText.row(
            compareText.name(letter),
            `${altitudes} ${display.label}`,
            drift.text
          );
          const isSelected = index === selectedIndex;
          return (
            <Touchable
              aria-checked={isSelected}
              aria-label={`${name}, ${compareText.rowFigures(wind?.text ?? commonText.unknown, avoid ?? compareText.notAssessed, status.label)}`}
              key={letter}
              onPress={() => onSelect(index)}
              role="radio"
              style={[
                styles.row,
                isSelected && {
                  backgroundColor: colors.surface,
                  borderColor: colors.series[index],
                },
              ]}
            >
              <View style={styles.letter}>
                <ColorLabel color={colors.series[index]} text={letter} />
              </View>
              <Cell
                column="profile"
                detail={index === 0 ? compareText.yourPlan : undefined}
                text={altitudes}
              />
              <Cell
                column="lands"
                detail={compareText.toBearing(drift.bearing)}
                text={drift.distance}
              />
              <Cell column="figure" detail={wind?.unit} text={wind?.value ?? UNKNOWN_FIGURE} />
              <Cell column="figure" text={avoid ?? UNKNOWN_FIGURE} />
              <Icon
                color={getToneColors(colors, status.tone).content}
                name={status.icon}
                size={STATUS_ICON_SIZE}
              />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 3 },
  headingRow: { minHeight: 0, paddingVertical: 0 },
  lands: { flex: 4.2 },
  letter: { alignItems: "flex-start", width: 34 },
  profile: { flex: 5.4, marginRight: Space.sm },
  row: {
    alignItems: "center",
    borderColor: "transparent",
    borderRadius: Radius.button,
    borderWidth: 1,
    flexDirection: "row",
    gap: Space.xs,
    marginHorizontal: -Space.sm,
    minHeight: TouchTarget.standard,
    paddingHorizontal: Space.sm,
    paddingVertical: Space.xs,
  },
  status: { width: STATUS_ICON_SIZE },
});
