import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Fill, Row } from "@/components/ui/Stacks";
import { Radius } from "@/constants/Layout";
import { formatCoordinates } from "@/domain/geo/coordinates";
import type { LandingPrediction } from "@/domain/landing/predictLanding";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import { THUMBNAIL_POINT_COUNT } from "@/domain/planning/planRecord";
import { sampleTrack } from "@/domain/planning/trackSampling";
import { useFormatter } from "@/hooks/useFormatter";
import { usePremium } from "@/hooks/usePremium";
import { useServices } from "@/hooks/useServices";
import { formatTime } from "@/i18n/formatter";
import { describeDisplacement, planText } from "@/i18n/plan";
import { showToast } from "@/store/useFeedbackStore";
import { FlightStats } from "./FlightStats";

export function LandingCard({
  plan,
  prediction,
}: {
  plan: FlightPlan;
  prediction: LandingPrediction;
}): ReactNode {
  const { clipboard } = useServices();
  const format = useFormatter();
  const { isPremium } = usePremium();
  const { calibrated, landing, track } = prediction;
  const coordinates = formatCoordinates(landing);

  async function copyCoordinates(): Promise<void> {
    await clipboard.setText(coordinates);
    showToast(planText.result.copied);
  }

  return (
    <Card>
      <Row>
        <View style={styles.thumbnail} />
        <Fill>
          <AppText role="heading" variant="bodyStrong">
            {planText.result.lands(describeDisplacement(plan.launch, landing, format))}
          </AppText>
          <AppText color="secondaryText" variant="caption">
            {formatTime(landing.t, "weekdayTime", plan.timeZone)}
          </AppText>
          <AppText color="secondaryText" testID="landing-coordinates" variant="caption">
            {coordinates}
          </AppText>
        </Fill>
        <View style={styles.copy}>
          <IconButton
            color="secondaryText"
            icon="content-copy"
            label={planText.result.copy}
            onPress={copyCoordinates}
          />
        </View>
      </Row>
      <FlightStats flight={prediction} />
    </Card>
  );
}

const styles = StyleSheet.create({
  copy: { marginHorizontal: -12 },
  thumbnail: { borderRadius: Radius.icon, height: 64, width: 64 },
});
