import manifest from "@/assets/map/manifest.json";
import archiveAsset from "@/assets/map/tiles.zip";
import { createBundleExtractor } from "./bundleExtractor";

/** The map that ships with the app, bottom layer first. */
export const BUNDLE_LAYERS = manifest.layers;
export const [WORLD_LAYER] = BUNDLE_LAYERS;
export const BUNDLE_ATTRIBUTION = manifest.attribution;

export const bundleExtractor = createBundleExtractor(archiveAsset, manifest.version);
