import pLimit from "p-limit";
import { FIESTA_OVERLAY_ID } from "@/domain/overlays/fiestaOverlay";
import {
  listZones,
  type Overlay,
  type OverlayFeature,
  type Zone,
  type ZoneRule,
} from "@/domain/overlays/overlay";
import { createZoneIndex, type ZoneIndex } from "@/domain/overlays/zoneIndex";
import { overlayText } from "@/i18n/overlays";
import { cacheByFileStore } from "@/services/maps/cacheByFileStore";
import {
  readOverlays,
  rebuildOverlayIndex,
  STORED_FIESTA_OVERLAY,
  type StoredOverlay,
  writeOverlays,
} from "@/services/overlays/overlayFiles";
import type { Services } from "@/services/services";
import { useOverlayStore } from "./useOverlayStore";

type OverlayServices = Pick<Services, "createId" | "files">;

const runExclusively = pLimit(1);

function setOverlays(overlays: StoredOverlay[]): void {
  const zoneIndex = createZoneIndex(listZones(overlays.filter(({ isVisible }) => isVisible)));
  useOverlayStore.setState({ overlays, status: "ready", zoneIndex });
}

const fillStore = cacheByFileStore(async (files) => setOverlays(await readOverlays(files)));

/** Returns the zones of the visible overlays. After a failed read the next call tries again. */
export async function loadZones({ files }: Pick<Services, "files">): Promise<ZoneIndex> {
  await fillStore(files).catch(() => useOverlayStore.setState({ status: "failed" }));
  return useOverlayStore.getState().zoneIndex;
}

/** Brings back the zones after their list could not be read. Their names and rings are lost. */
export async function recoverOverlays({ files }: Pick<Services, "files">): Promise<void> {
  await rebuildOverlayIndex(files, overlayText.recoveredName);
  await loadZones({ files });
}

/** Rejects, and leaves the overlays as they were, when they cannot be read or saved. */
function changeOverlays(
  { files }: OverlayServices,
  change: (overlays: StoredOverlay[]) => StoredOverlay[]
): Promise<void> {
  return runExclusively(async () => {
    await fillStore(files);
    const { overlays } = useOverlayStore.getState();
    const changedOverlays = change(overlays);
    await writeOverlays(files, overlays, changedOverlays);
    setOverlays(changedOverlays);
  });
}

/** Adds an imported overlay. One that replaces the overlay `replacedId` keeps its distance rings. */
export function importOverlay(
  services: OverlayServices,
  { features, name }: Pick<Overlay, "features" | "name">,
  replacedId: string | null
): Promise<void> {
  return changeOverlays(services, (overlays) => {
    const replaced = overlays.find(({ id }) => id === replacedId);
    const imported: StoredOverlay = {
      features,
      featuresFileId: services.createId(),
      id: services.createId(),
      isUnreadable: false,
      isVisible: true,
      name,
      ringCenter: replaced?.ringCenter ?? null,
      ringRadiiM: replaced?.ringRadiiM ?? [],
      source: "kml",
    };
    return [imported, ...overlays.filter((overlay) => overlay !== replaced)];
  });
}

export function updateOverlay(
  services: OverlayServices,
  id: string,
  changes: Partial<Pick<StoredOverlay, "isVisible" | "name">>
): Promise<void> {
  return changeOverlays(services, (overlays) =>
    overlays.map((overlay) => (overlay.id === id ? { ...overlay, ...changes } : overlay))
  );
}

export function setZoneRule(
  services: OverlayServices,
  { featureIndex, overlayId }: Pick<Zone, "featureIndex" | "overlayId">,
  rule: ZoneRule
): Promise<void> {
  const changeFeature = (feature: OverlayFeature, index: number): OverlayFeature =>
    index === featureIndex
      ? { ...feature, properties: { ...feature.properties, ...rule, isClassAssumed: false } }
      : feature;
  return changeOverlays(services, (overlays) =>
    overlays.map((overlay) =>
      overlay.id === overlayId
        ? {
            ...overlay,
            features: overlay.features.map(changeFeature),
            featuresFileId: services.createId(),
          }
        : overlay
    )
  );
}

export function deleteOverlay(services: OverlayServices, id: string): Promise<void> {
  return changeOverlays(services, (overlays) => overlays.filter((overlay) => overlay.id !== id));
}

/** Brings back the fiesta overlay as it ships with the app, without the user's edits. */
export function restoreFiestaOverlay(services: OverlayServices): Promise<void> {
  return changeOverlays(services, (overlays) => [
    ...overlays.filter(({ id }) => id !== FIESTA_OVERLAY_ID),
    STORED_FIESTA_OVERLAY,
  ]);
}
