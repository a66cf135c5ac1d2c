import type { ReactNode } from "react";
import { IconButton } from "@/components/ui/IconButton";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { formatCoordinates } from "@/domain/geo/coordinates";
import type { LaunchSite } from "@/domain/planning/launchSite";
import { commonText } from "@/i18n/common";
import { launchText } from "@/i18n/plan";
import { showToast } from "@/store/useFeedbackStore";
import { useLaunchSiteStore } from "@/store/useLaunchSiteStore";

export function SavedSiteList({ onSelect }: { onSelect: (site: LaunchSite) => void }): ReactNode {
  const sites = useLaunchSiteStore((state) => state.sites);
  const deleteSite = useLaunchSiteStore((state) => state.deleteSite);
  const saveSite = useLaunchSiteStore((state) => state.saveSite);
  if (sites.length === 0) {
    return null;
  }

  function deleteWithUndo(site: LaunchSite): void {
    deleteSite(site.id);
    showToast(launchText.siteDeleted(site.name), {
      label: commonText.undo,
      onPress: () => saveSite(site),
    });
  }

  const sortedSites = [...sites].sort((first, second) => first.name.localeCompare(second.name));
  return (
    <Section title={launchText.sites}>
      <ListGroup>
        {sortedSites.map((site) => (
          <ListRow
            actions={
              <IconButton
                color="secondaryText"
                icon="delete-outline"
                label={launchText.deleteSite(site.name)}
                onPress={() => deleteWithUndo(site)}
              />
            }
            icon="map-marker-star-outline"
            key={site.id}
            onPress={() => onSelect(site)}
            subtitle={formatCoordinates(site)}
            title={site.name}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
