import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SignalBadge } from "@/components/chase/SignalBadge";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Row } from "@/components/ui/Stacks";
import { getSignalState } from "@/domain/chase/signal";
import { getAgeMillis, MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { useServerNow } from "@/hooks/chase/useSignal";
import { useFormatter } from "@/hooks/useFormatter";
import { chaseText } from "@/i18n/chase";
import type { LiveMember } from "@/store/chase/useGroupFeedStore";

interface HeaderProps {
  badge: ReactNode;
  subtitle: string;
  title: string;
}

function Header({ badge, subtitle, title }: HeaderProps): ReactNode {
  return (
    <Row gap="xs" isSpread isWrapping>
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText color="secondaryText" variant="caption">
          {subtitle}
        </AppText>
      </View>
      {badge}
    </Row>
  );
}

export function LiveMemberHeader({ member }: { member: LiveMember }): ReactNode {
  const format = useFormatter();
  const { altM, displayName, phase, t } = member;
  const altitude = altM === null ? [] : [chaseText.driver.altitude(format.altitude(altM).text)];
  return (
    <Header
      badge={<SignalBadge time={t} />}
      subtitle={[chaseText.live.phases[phase], ...altitude].join(" · ")}
      title={displayName}
    />
  );
}

interface GroupTracksHeaderProps {
  members: LiveMember[];
  name: string;
  summary: string;
}

export function GroupTracksHeader({ members, name, summary }: GroupTracksHeaderProps): ReactNode {
  const now = useServerNow(MILLIS_PER_MINUTE);
  const liveCount = members.filter(
    ({ t }) => getSignalState(getAgeMillis(t, now)) !== "lost"
  ).length;
  const badge = (
    <Badge icon="access-point" label={chaseText.live.count(liveCount)} tone="success" />
  );
  return <Header badge={liveCount > 0 ? badge : null} subtitle={summary} title={name} />;
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
