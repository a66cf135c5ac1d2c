import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MapThumbnail } from "@/components/map/MapThumbnail";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Fill, Row } from "@/components/ui/Stacks";
import { Radius, Space } from "@/constants/Layout";
import { formatCoordinates } from "@/domain/geo/coordinates";
import type { LandingPrediction } from "@/domain/landing/predictLanding";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import { THUMBNAIL_POINT_COUNT } from "@/domain/planning/planRecord";
import { sampleTrack } from "@/domain/planning/trackSampling";
import { useFormatter } from "@/hooks/useFormatter";
import { usePremium } from "@/hooks/usePremium";
import { useServices } from "@/hooks/useServices";
import { describeDisplacement, describePointTime, planText } from "@/i18n/plan";
import { showToast } from "@/store/useFeedbackStore";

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
  const { landing, nominal, track } = prediction;
  const coordinates = formatCoordinates(landing);

  async function copyCoordinates(): Promise<void> {
    await clipboard.setText(coordinates);
    showToast(planText.result.copied);
  }

  return (
    <Card style={styles.card}>
      <Row>
        <MapThumbnail
          ellipse={isPremium ? nominal.ellipse : null}
          kind="planned"
          style={styles.thumbnail}
          track={sampleTrack(track, THUMBNAIL_POINT_COUNT)}
        />
        <Fill>
          <AppText role="heading" variant="bodyStrong">
            {planText.result.lands(describeDisplacement(plan.launch, landing, format))}
          </AppText>
          <AppText color="secondaryText" variant="caption">
            {planText.result.after(
              describePointTime(landing, plan.timeZone),
              format.distance(prediction.distanceM).text
            )}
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: Space.md },
  copy: { marginLeft: -Space.md, marginRight: -Space.sm },
  thumbnail: { borderRadius: Radius.icon, height: 64, width: 64 },
});
