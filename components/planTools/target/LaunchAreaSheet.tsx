import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { getDistanceM } from "@/domain/geo/geodesy";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import type { LaunchSite } from "@/domain/planning/launchSite";
import { useFormatter } from "@/hooks/useFormatter";
import { formatDuration, formatTime } from "@/i18n/formatter";
import { planToolsText, targetText } from "@/i18n/planTools";
import { HeightLimitSliders } from "../HeightLimitSliders";
import { SheetHeading } from "../SheetHeading";
import { ToolSheet } from "../ToolSheet";
import { type TargetChoice, TargetControls } from "./TargetControls";

const text = targetText.launch;

interface LaunchAreaSheetProps {
  choice: TargetChoice;
  onSitePress: (site: LaunchSite) => void;
  plan: FlightPlan;
  /** The saved sites inside the area; null while there is no area. */
  sites: readonly LaunchSite[] | null;
}

export function LaunchAreaSheet({
  choice,
  onSitePress,
  plan,
  sites,
}: LaunchAreaSheetProps): ReactNode {
  const format = useFormatter();
  const { target } = choice;
  const time = formatTime(plan.launchTime, "weekdayTime", plan.timeZone);
  return (
    <ToolSheet
      header={
        <>
          <TargetControls {...choice} />
          {sites ? (
            <SheetHeading
              subtitle={text.summary(formatDuration(plan.durationMin), time)}
              title={text.heading}
            />
          ) : (
            <SheetHeading
              subtitle={text.emptyBody}
              title={target ? planToolsText.working : text.emptyTitle}
            />
          )}
        </>
      }
    >
      {target && sites && sites.length > 0 ? (
        <ListGroup>
          {sites.map((site) => (
            <ListRow
              icon="map-marker-check-outline"
              key={site.id}
              onPress={() => onSitePress(site)}
              subtitle={text.siteDistance(format.distance(getDistanceM(site, target)).text)}
              title={site.name}
              tone="success"
            />
          ))}
        </ListGroup>
      ) : null}
      {sites ? (
        <AppText color="secondaryText" variant="caption">
          {sites.length === 0 ? `${text.noSites} ${text.hint}` : text.hint}
        </AppText>
      ) : null}
      <HeightLimitSliders plan={plan} />
    </ToolSheet>
  );
}
