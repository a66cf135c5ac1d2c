import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { MapSheet } from "@/components/ui/MapSheet";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Stacks";
import type { LatLon } from "@/domain/geo/position";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { useFormatter } from "@/hooks/useFormatter";
import { useNow } from "@/hooks/useNow";
import { useServices } from "@/hooks/useServices";
import { chaseText } from "@/i18n/chase";
import type { ChaseLink } from "@/services/realtime/protocol";
import type { PilotView } from "@/store/chase/pilotView";
import { useChaseStore } from "@/store/chase/useChaseStore";
import { showToast } from "@/store/useFeedbackStore";
import { MessageButtons, PartnerMessage } from "./CrewMessages";
import { DriverActions } from "./DriverActions";
import { DriverFigures } from "./DriverFigures";
import { EndChaseButton } from "./EndChaseButton";
import { SignalBadge } from "./SignalBadge";

const MOVE_NOTICE_MILLIS = 3 * MILLIS_PER_MINUTE;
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

export function DriverSheet({
  link,
  view: { destination, phase },
}: {
  link: ChaseLink;
  view: PilotView;
}): ReactNode {
  const { links } = useServices();
  const positionTime = useChaseStore((state) => state.partnerPosition?.t);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const pilotName = link.pilot.displayName;
  const closeMenu = (): void => setIsMenuOpen(false);

  function startNavigation({ lat, lon }: LatLon): void {
    useChaseStore.setState({ landingAnchor: { lat, lon }, landingMove: null });
    links.openDirections({ lat, lon }).catch(() => showToast(text.navigationFailed));
  }

  const header = (
    <>
      <Row gap="xs" isSpread isWrapping>
        <AppText numberOfLines={1} role="heading" style={styles.shrink} variant="heading">
          {pilotName}
        </AppText>
        <SignalBadge time={positionTime} />
      </Row>
      <PartnerMessage />
      {phase === "flying" ? <LandingMoveNotice /> : null}
      <DriverFigures />
    </>
  );
  const footer = (
    <Row gap="xs">
      <Button
        icon="navigation-variant"
        isDisabled={!destination}
        isLarge
        label={text.navigate[destination?.kind ?? "landing"]}
        onPress={() => destination && startNavigation(destination.position)}
        style={styles.grow}
      />
      <IconButton
        icon="dots-vertical"
        isLarge
        label={text.more}
        onPress={() => setIsMenuOpen(true)}
      />
    </Row>
  );
  return (
    <>
      <MapSheet footer={footer} header={header}>
        <MessageButtons linkId={link.id} />
      </MapSheet>
      <ModalSheet isVisible={isMenuOpen} onClose={closeMenu} title={pilotName}>
        {destination ? (
          <DriverActions
            destination={destination.position}
            onDone={closeMenu}
            pilotName={pilotName}
          />
        ) : null}
        <EndChaseButton hasLanded={phase === "landed"} linkId={link.id} partnerName={pilotName} />
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 }, shrink: { flexShrink: 1 } });
