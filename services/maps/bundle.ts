import type { TileSource } from "@/domain/maps/visibleTiles";
import type { BundleExtractor } from "./bundleExtractor";

/** The map that ships with the app, bottom layer first. The app has no bundled tiles yet. */
export const BUNDLE_LAYERS: (TileSource & { id: string; tileSize: number })[] = [];
export const BUNDLE_ATTRIBUTION = "Natural Earth";

export const bundleExtractor: BundleExtractor = {
  extractAll: () => Promise.resolve(false),
  extractEntries: () => Promise.resolve(false),
  readEntry: () => Promise.resolve(null),
};
