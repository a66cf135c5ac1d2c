import { updateAreas } from "@/services/maps/areaList";
import type { Services } from "@/services/services";
import { loadOfflineAreas } from "@/store/offlineAreas";

/** Makes the offline areas look as if the server had rebuilt their regions since the download. */
export async function outdateOfflineAreas({ files }: Services): Promise<void> {
  await updateAreas(files, (areas) => areas.map((area) => ({ ...area, regionVersions: {} })));
  await loadOfflineAreas(files);
}

/** Truncates the lists of offline areas and overlays. The next start finds the damage. */
export async function damageMapLists({ files }: Services): Promise<void> {
  await files.write("maps/areas.json", "{");
  await files.write("overlays/index.json", "{");
}
