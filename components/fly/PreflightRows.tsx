import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { ListGroup } from "@/components/ui/ListGroup";
import { ChoiceRow, ListRow } from "@/components/ui/ListRow";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { PremiumBadge } from "@/components/ui/PremiumLock";
import type { BalloonProfile } from "@/domain/balloon/balloonProfile";
import { getConsumableCapacityKg } from "@/domain/planning/loadSheet";
import { MAX_ACCURACY_M } from "@/domain/recording/fixFilter";
import { useFormatter } from "@/hooks/useFormatter";
import { openPaywall, usePremium } from "@/hooks/usePremium";
import { flyText } from "@/i18n/fly";
import { formatCount } from "@/i18n/formatter";
import { useBalloonStore } from "@/store/useBalloonStore";
import { useLocationStore } from "@/store/useLocationStore";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";

const text = flyText.preflight;

export function GpsRow(): ReactNode {
  const format = useFormatter();
  const hasPermission = useLocationStore((state) => state.permission === "granted");
  const accuracyM = useLocationStore((state) => state.fix?.accuracyM ?? null);
  if (!hasPermission) {
    return (
      <ListRow
        icon="crosshairs-off"
        subtitle={text.gpsOffHint}
        title={text.gpsOff}
        tone="neutral"
      />
    );
  }
  if (accuracyM === null) {
    return (
      <ListRow icon="crosshairs" subtitle={text.gpsHint} title={text.gpsSearching} tone="warning" />
    );
  }
  const isAccurate = accuracyM <= MAX_ACCURACY_M;
  return (
    <ListRow
      icon={isAccurate ? "crosshairs-gps" : "crosshairs-question"}
      subtitle={text.gpsAccuracy(format.length(accuracyM).text)}
      title={isAccurate ? text.gpsReady : text.gpsWeak}
      tone={isAccurate ? "success" : "warning"}
    />
  );
}

interface BalloonRowProps {
  launchKg: number | null;
  profile: BalloonProfile | null;
}

export function BalloonRow({ launchKg, profile }: BalloonRowProps): ReactNode {
  const format = useFormatter();
  const { isPremium } = usePremium();
  const profiles = useBalloonStore((state) => state.profiles);
  const selectProfile = usePlanDraftStore((state) => state.selectProfile);
  const [isChoosing, setIsChoosing] = useState(false);

  function describeSupply(
    balloon: BalloonProfile,
    massKg = getConsumableCapacityKg(balloon)
  ): string {
    const mass = format.mass(massKg).text;
    return balloon.type === "gas"
      ? text.ballast(mass)
      : text.tanks(formatCount(balloon.tanks.length, "tank"), mass);
  }

  function isLocked(balloon: BalloonProfile): boolean {
    return balloon.type === "gas" && !isPremium;
  }

  function handleChoice(balloon: BalloonProfile): void {
    setIsChoosing(false);
    if (isLocked(balloon)) {
      openPaywall("gas");
    } else {
      selectProfile(balloon.id);
    }
  }

  return (
    <>
      <ListRow
        icon="airballoon-outline"
        onPress={() => (profiles.length > 0 ? setIsChoosing(true) : router.push("/balloons/new"))}
        subtitle={profile ? describeSupply(profile, launchKg ?? undefined) : text.noBalloonBody}
        title={profile?.name ?? text.noBalloon}
        tone={profile ? "balloon" : "neutral"}
      />
      <ModalSheet isVisible={isChoosing} onClose={() => setIsChoosing(false)} title={text.balloon}>
        <ListGroup>
          {profiles.map((balloon) => (
            <ChoiceRow
              badge={isLocked(balloon) ? <PremiumBadge /> : null}
              isSelected={balloon.id === profile?.id}
              key={balloon.id}
              onPress={() => handleChoice(balloon)}
              subtitle={describeSupply(balloon)}
              title={balloon.name}
            />
          ))}
        </ListGroup>
      </ModalSheet>
    </>
  );
}
