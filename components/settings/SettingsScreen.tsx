import { router } from "expo-router";
import type { ReactNode } from "react";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow, SwitchRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { openPaywall, usePremium } from "@/hooks/usePremium";
import { accountText } from "@/i18n/account";
import { commonText } from "@/i18n/common";
import { formatTime } from "@/i18n/formatter";
import { placesText } from "@/i18n/places";
import { aboutText, settingsText } from "@/i18n/settings";
import { getSignedInAccount, useSessionStore } from "@/store/account/useSessionStore";
import { getPremiumUntil, useEntitlementStore } from "@/store/useEntitlementStore";
import {
  type ThemePreference,
  updatePreferences,
  usePreferencesStore,
} from "@/store/usePreferencesStore";
import { ModeChoice } from "./ModeChoice";
import { UnitChoices } from "./UnitChoices";

const THEMES: ThemePreference[] = ["system", "light", "dark"];

function PremiumRow(): ReactNode {
  const { isPremium } = usePremium();
  const premiumUntil = useEntitlementStore(getPremiumUntil);
  const { active, free, lapsed, title } = settingsText.premium;
  const describeEnd = isPremium ? active : lapsed;
  return (
    <ListRow
      icon="star-four-points-outline"
      onPress={() => openPaywall()}
      subtitle={premiumUntil ? describeEnd(formatTime(premiumUntil, "date")) : free}
      title={title}
      tone="balloon"
    />
  );
}

export function SettingsScreen(): ReactNode {
  const selectedTheme = usePreferencesStore((state) => state.theme);
  const isTelemetryEnabled = usePreferencesStore((state) => state.isTelemetryEnabled);
  const account = useSessionStore(getSignedInAccount);
  return (
    <Screen title={commonText.settings}>
      <ListGroup>
        <ListRow
          icon="account-outline"
          onPress={() => router.push(account ? "/account" : "/sign-in")}
          subtitle={account?.email ?? accountText.signInHint}
          title={account?.displayName ?? accountText.signIn}
        />
        <PremiumRow />
      </ListGroup>
      <Section title={settingsText.modeTitle}>
        <ModeChoice />
      </Section>
      <Section title={settingsText.units}>
        <UnitChoices />
      </Section>
      <Section title={settingsText.theme}>
        <SegmentedControl
          label={settingsText.theme}
          onChange={(theme) => updatePreferences({ theme })}
          options={THEMES.map((value) => ({ label: settingsText.themes[value], value }))}
          value={selectedTheme}
        />
      </Section>
      <Section title={settingsText.maps}>
        <ListGroup>
          <ListRow
            icon="download-outline"
            onPress={() => router.push("/offline-areas")}
            subtitle={settingsText.offlineAreas.body}
            title={settingsText.offlineAreas.title}
          />
          <ListRow
            icon="layers-outline"
            onPress={() => router.push("/overlays")}
            subtitle={settingsText.overlays.body}
            title={settingsText.overlays.title}
          />
          <ListRow
            icon="map-marker-star-outline"
            onPress={() => router.push("/places")}
            subtitle={settingsText.placesHint}
            title={placesText.title}
          />
        </ListGroup>
      </Section>
      <Section title={settingsText.more}>
        <ListGroup>
          <SwitchRow
            icon="chart-box-outline"
            onChange={(isEnabled) => updatePreferences({ isTelemetryEnabled: isEnabled })}
            subtitle={settingsText.telemetry.body}
            title={settingsText.telemetry.title}
            value={isTelemetryEnabled}
          />
          <ListRow
            icon="information-outline"
            onPress={() => router.push("/about")}
            subtitle={aboutText.hint}
            title={aboutText.title}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
