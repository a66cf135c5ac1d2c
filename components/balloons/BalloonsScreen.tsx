import { router } from "expo-router";
import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { ListGroup } from "@/components/ui/ListGroup";
import { ChoiceRow } from "@/components/ui/ListRow";
import { PremiumBadge } from "@/components/ui/PremiumLock";
import { Screen } from "@/components/ui/Screen";
import { Fill, Row } from "@/components/ui/Stacks";
import type { BalloonProfile } from "@/domain/balloon/balloonProfile";
import { getTankUnit } from "@/domain/balloon/tankUnit";
import { useFormatter } from "@/hooks/useFormatter";
import { usePlanProfile } from "@/hooks/usePlanProfile";
import { usePremium } from "@/hooks/usePremium";
import { balloonText, describeProfile } from "@/i18n/balloons";
import { useBalloonStore } from "@/store/useBalloonStore";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { useSupplyEntryStore } from "@/store/useSupplyEntryStore";

export function openNewProfile(): void {
  router.push("/balloons/new");
}

export function openProfile(id: string): void {
  router.push({ params: { id }, pathname: "/balloons/[id]" });
}

function ProfileRow({
  isSelected,
  profile,
}: {
  isSelected: boolean;
  profile: BalloonProfile;
}): ReactNode {
  const format = useFormatter();
  const { isPremium, requirePremium } = usePremium();
  const selectProfile = usePlanDraftStore((state) => state.selectProfile);
  const fuelUnit = useSupplyEntryStore((state) => state.fuelUnit);
  const isGas = profile.type === "gas";
  const select = (): void => selectProfile(profile.id);
  return (
    <Row gap="xs">
      <Fill>
        <ChoiceRow
          badge={isGas && !isPremium ? <PremiumBadge /> : null}
          icon={isGas ? "gas-balloon" : "airballoon"}
          isSelected={isSelected}
          onPress={isGas ? () => requirePremium("gas", select) : select}
          subtitle={describeProfile(profile, format, getTankUnit(fuelUnit, format.units))}
          title={profile.name}
          tone="balloon"
        />
      </Fill>
      <IconButton
        color="secondaryText"
        icon="pencil-outline"
        label={balloonText.edit(profile.name)}
        onPress={() => openProfile(profile.id)}
      />
    </Row>
  );
}

export function BalloonsScreen(): ReactNode {
  const profiles = useBalloonStore((state) => state.profiles);
  const selectedProfile = usePlanProfile();
  if (profiles.length === 0) {
    return (
      <Screen title={balloonText.title}>
        <EmptyState
          {...balloonText.empty}
          action={{ label: balloonText.create, onPress: openNewProfile }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      footer={<Button icon="plus" label={balloonText.create} onPress={openNewProfile} />}
      title={balloonText.title}
    >
      <ListGroup>
        {profiles.map((profile) => (
          <ProfileRow
            isSelected={profile.id === selectedProfile?.id}
            key={profile.id}
            profile={profile}
          />
        ))}
      </ListGroup>
      <AppText color="secondaryText" variant="caption">
        {balloonText.selectionHint}
      </AppText>
    </Screen>
  );
}
