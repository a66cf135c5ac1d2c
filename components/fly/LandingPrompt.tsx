import { router } from "expo-router";
import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { IconTile } from "@/components/ui/Icon";
import { Column, Fill, Row } from "@/components/ui/Stacks";
import type { TimedPosition } from "@/domain/recording/trackPoint";
import { useServices } from "@/hooks/useServices";
import { flyText } from "@/i18n/fly";
import { formatTime } from "@/i18n/formatter";
import { dismissLandingPrompt, markLanding } from "@/store/recording/flightActions";
import { ActionPair } from "./ActionPair";

export function LandingPrompt({ touchdown }: { touchdown: TimedPosition }): ReactNode {
  const services = useServices();

  async function handleConfirm(): Promise<void> {
    await markLanding(services);
    router.navigate("/fly");
  }

  return (
    <Column>
      <Row role="alert">
        <IconTile name="flag-checkered" tone="success" />
        <Fill>
          <AppText variant="subheading">{flyText.landingAlert.title}</AppText>
          <AppText color="secondaryText" variant="caption">
            {flyText.landingPrompt.body(formatTime(touchdown.t, "time"))}
          </AppText>
        </Fill>
      </Row>
      <ActionPair
        primary={{ label: flyText.landingPrompt.confirm, onPress: handleConfirm }}
        secondary={{
          label: flyText.landingPrompt.dismiss,
          onPress: () => dismissLandingPrompt(services),
        }}
      />
    </Column>
  );
}
