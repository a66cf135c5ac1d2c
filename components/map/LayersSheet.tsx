import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import type { IconName } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow, SwitchRow } from "@/components/ui/ListRow";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { Section } from "@/components/ui/Section";
import type { Tone } from "@/constants/Colors";
import { useMapRegions } from "@/hooks/useMapRegions";
import { mapText } from "@/i18n/map";
import { BUNDLE_ATTRIBUTION } from "@/services/maps/bundle";
import { type MapLayerId, setLayerVisible, useMapViewStore } from "@/store/useMapViewStore";
import { MapLegend } from "./MapLegend";

const LAYER_ICONS: Record<MapLayerId, { icon: IconName; tone: Tone }> = {
  plan: { icon: "map-marker-path", tone: "primary" },
  rings: { icon: "radar", tone: "neutral" },
  zones: { icon: "cancel", tone: "error" },
};

interface LayersSheetProps {
  layerIds: readonly MapLayerId[];
  onClose: () => void;
}

export function LayersSheet({ layerIds, onClose }: LayersSheetProps): ReactNode {
  const hiddenLayerIds = useMapViewStore((state) => state.hiddenLayerIds);
  const regions = useMapRegions();
  const credits = new Set([...regions.map(({ attribution }) => attribution), BUNDLE_ATTRIBUTION]);
  const text = mapText.sheet;

  function openScreen(href: Href): void {
    onClose();
    router.push(href);
  }

  return (
    <ModalSheet isVisible onClose={onClose} title={mapText.layers}>
      <ListGroup>
        {layerIds.map((id) => (
          <SwitchRow
            {...LAYER_ICONS[id]}
            {...text.layers[id]}
            key={id}
            onChange={(isVisible) => setLayerVisible(id, isVisible)}
            value={!hiddenLayerIds.includes(id)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow {...text.overlays} icon="vector-polygon" onPress={() => openScreen("/overlays")} />
        <ListRow
          {...text.offlineAreas}
          icon="download-outline"
          onPress={() => openScreen("/offline-areas")}
        />
      </ListGroup>
      <Section footnote={text.legendFootnote} title={text.legend}>
        <MapLegend />
      </Section>
      <AppText color="secondaryText" variant="caption">
        {[...credits].join(" · ")}
      </AppText>
    </ModalSheet>
  );
}
