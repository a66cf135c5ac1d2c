import { type ReactNode, startTransition, useState } from "react";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { ModalSheet } from "@/components/ui/ModalSheet";
import type { ZoneRule } from "@/domain/overlays/overlay";
import { getFeatureKind } from "@/domain/overlays/overlaySummary";
import type { LocatedFeature } from "@/domain/overlays/visibleFeatures";
import { useFormatter } from "@/hooks/useFormatter";
import { useServices } from "@/hooks/useServices";
import { useOverlays } from "@/hooks/useZones";
import { describeRule, overlayText } from "@/i18n/overlays";
import { setZoneRule } from "@/store/overlays";
import { FEATURE_ICONS } from "./featureIcons";
import { ZoneRuleForm } from "./ZoneRuleForm";

interface ZoneSheetProps {
  onClose: () => void;
  selection: Pick<LocatedFeature, "feature" | "featureIndex" | "overlayId">;
}

/** The name, rule and description of a feature. The rule of a saved polygon can be edited. */
export function ZoneSheet({ onClose, selection }: ZoneSheetProps): ReactNode {
  const services = useServices();
  const format = useFormatter();
  const overlay = useOverlays().find(({ id }) => id === selection.overlayId);
  const [isEditing, setIsEditing] = useState(false);
  const feature = overlay?.features[selection.featureIndex] ?? selection.feature;
  const { description, isClassAssumed, name } = feature.properties;
  const kind = getFeatureKind(feature);

  async function saveRule(rule: ZoneRule): Promise<void> {
    await setZoneRule(services, selection, rule);
    setIsEditing(false);
  }

  return (
    <ModalSheet isVisible onClose={onClose} title={name || overlayText.unnamed}>
      {isEditing ? (
        <ZoneRuleForm onSave={saveRule} rule={feature.properties} />
      ) : (
        <>
          <ListGroup>
            <ListRow
              {...FEATURE_ICONS[kind]}
              subtitle={describeRule(feature, format)}
              title={overlayText.classes[kind].title}
            />
          </ListGroup>
          {description ? <AppText selectable>{description}</AppText> : null}
          {isClassAssumed ? (
            <AppText color="secondaryText" variant="caption">
              {overlayText.zone.assumedClass}
            </AppText>
          ) : null}
          {overlay ? (
            <AppText color="secondaryText" variant="caption">
              {overlayText.zone.source(overlay.name)}
            </AppText>
          ) : null}
          {overlay && feature.geometry.type === "Polygon" ? (
            <Button
              icon="pencil-outline"
              label={overlayText.zone.edit}
              onPress={() => startTransition(() => setIsEditing(true))}
              variant="secondary"
            />
          ) : null}
        </>
      )}
    </ModalSheet>
  );
}
