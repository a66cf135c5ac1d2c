import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { MapSheet } from "@/components/ui/MapSheet";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { Notice } from "@/components/ui/Notice";
import { Fill, Row } from "@/components/ui/Stacks";
import { MAX_FONT_SCALE } from "@/constants/Typography";
import type { Destination } from "@/domain/chase/destination";
import { getDistanceM } from "@/domain/geo/geodesy";
import type { LatLon } from "@/domain/geo/position";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { useFormatter } from "@/hooks/useFormatter";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";
import { useNow } from "@/hooks/useNow";
import { useServices } from "@/hooks/useServices";
import { chaseText } from "@/i18n/chase";
import type { ChaseLink } from "@/services/realtime/protocol";
import type { PilotView } from "@/store/chase/pilotView";
import { useChaseStore } from "@/store/chase/useChaseStore";
import { showToast } from "@/store/useFeedbackStore";
import { useLocationStore } from "@/store/useLocationStore";
import { MessageButtons, PartnerMessage } from "./CrewMessages";
import { DriverActions } from "./DriverActions";
import { DriverFigures } from "./DriverFigures";
import { EndChaseButton } from "./EndChaseButton";
import { SignalBadge } from "./SignalBadge";

const MOVE_NOTICE_MILLIS = 3 * MILLIS_PER_MINUTE;
/** This close to the landed balloon, ending the chase replaces navigation. */
const ARRIVAL_DISTANCE_M = 100;
const text = chaseText.driver;

function LandingMoveNotice(): ReactNode {
  const format = useFormatter();
  const move = useChaseStore((state) => state.landingMove);
  const now = useNow(MILLIS_PER_MINUTE);
  return move && now - move.t <= MOVE_NOTICE_MILLIS ? (
    <Notice
      icon="map-marker-alert-outline"
      title={chaseText.moved.title(format.distance(move.distanceM).text, move.bearingDeg)}
      tone="warning"
    />
  ) : null;
}

function NavigateButton({
  destination,
  isCompact,
}: {
  destination: Destination | null;
  isCompact: boolean;
}): ReactNode {
  const { links } = useServices();
  const label = text.navigate[destination?.kind ?? "landing"];

  function startNavigation({ lat, lon }: LatLon): void {
    useChaseStore.setState({ landingAnchor: { lat, lon }, landingMove: null });
    links.openDirections({ lat, lon }).catch(() => showToast(text.navigationFailed));
  }

  return (
    <Button
      accessibilityLabel={label}
      icon="navigation-variant"
      isDisabled={!destination}
      isLarge
      label={isCompact ? text.navigateShort : label}
      onPress={() => destination && startNavigation(destination.position)}
    />
  );
}

interface DriverSheetProps {
  link: ChaseLink;
  view: PilotView;
}

export function DriverSheet({ link, view: { destination, phase } }: DriverSheetProps): ReactNode {
  const balloon = useChaseStore((state) => state.partnerPosition);
  const fix = useLocationStore((state) => state.fix);
  // A short window has no room for the message buttons, which then move into the menu.
  const isCompact = useIsShortWindow();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const pilotName = link.pilot.displayName;
  const hasLanded = phase === "landed";
  const hasArrived =
    hasLanded && fix && balloon && getDistanceM(fix, balloon) <= ARRIVAL_DISTANCE_M;
  const closeMenu = (): void => setIsMenuOpen(false);

  const header = (
    <>
      <Row gap="xs" isSpread isWrapping>
        <AppText
          maxFontSizeMultiplier={MAX_FONT_SCALE.large}
          numberOfLines={1}
          role="heading"
          style={styles.name}
          testID="compact-text"
          variant="heading"
        >
          {pilotName}
        </AppText>
        <SignalBadge time={balloon?.t} />
      </Row>
      <PartnerMessage isNameHidden />
      {phase === "flying" ? <LandingMoveNotice /> : null}
      <DriverFigures />
    </>
  );
  const footer = (
    <Row gap="xs">
      <Fill>
        {hasArrived ? (
          <EndChaseButton hasLanded isPrimary linkId={link.id} partnerName={pilotName} />
        ) : (
          <NavigateButton destination={destination} isCompact={isCompact} />
        )}
      </Fill>
      <IconButton
        icon="dots-vertical"
        isLarge
        label={text.more}
        onPress={() => setIsMenuOpen(true)}
      />
    </Row>
  );
  const messageButtons = <MessageButtons linkId={link.id} />;
  return (
    <>
      <MapSheet footer={footer} header={header}>
        {isCompact ? null : messageButtons}
      </MapSheet>
      <ModalSheet isVisible={isMenuOpen} onClose={closeMenu} title={pilotName}>
        {isCompact ? messageButtons : null}
        {destination ? (
          <DriverActions
            destination={destination.position}
            onDone={closeMenu}
            pilotName={pilotName}
          />
        ) : null}
        <EndChaseButton hasLanded={hasLanded} linkId={link.id} partnerName={pilotName} />
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({ name: { flex: 1, minWidth: "33%" } });
