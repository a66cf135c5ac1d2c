import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Stacks";
import { getToneColors } from "@/constants/Colors";
import type { AreaAssessment } from "@/domain/assessment/assessLandingArea";
import { findMainConcern, type Reason } from "@/domain/assessment/verdict";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { describeReason, describeVerdict, levelLabels } from "@/i18n/assessment";
import { landingText } from "@/i18n/landing";
import { GroundShares } from "./GroundShares";
import { LEVEL_ICONS, LEVEL_TONES } from "./levelAppearance";

function MainConcern({ reason }: { reason: Reason }): ReactNode {
  const format = useFormatter();
  const { content } = getToneColors(useColors(), LEVEL_TONES[reason.level]);
  return (
    <Row gap="xs">
      <Icon color={content} name={LEVEL_ICONS[reason.level]} size={16} />
      <AppText style={[styles.shrink, { color: content }]} variant="captionStrong">
        {describeReason(reason, format).title}
      </AppText>
    </Row>
  );
}

interface VerdictSummaryProps {
  assessment: AreaAssessment;
  /** Names the descent that the verdict is for. */
  basis: string | null;
  hasShares: boolean;
}

/** The verdict, the shares of the ground under the runs, and the most severe reason. */
export function VerdictSummary({ assessment, basis, hasShares }: VerdictSummaryProps): ReactNode {
  const { shares, verdict } = assessment;
  const concern = findMainConcern(verdict);
  return (
    <Column gap="sm">
      <Row gap="xs" isSpread isWrapping>
        <View style={styles.shrink}>
          {basis ? (
            <AppText color="secondaryText" variant="caption">
              {basis}
            </AppText>
          ) : null}
          <AppText role="heading" variant="heading">
            {describeVerdict(verdict)}
          </AppText>
        </View>
        {verdict.level === "unknown" ? null : (
          <Badge
            icon={LEVEL_ICONS[verdict.level]}
            label={
              verdict.level === "good"
                ? landingText.openShare(shares.cover.open)
                : levelLabels[verdict.level]
            }
            tone={LEVEL_TONES[verdict.level]}
          />
        )}
      </Row>
      {hasShares ? <GroundShares shares={shares} /> : null}
      {concern ? <MainConcern reason={concern} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
});
