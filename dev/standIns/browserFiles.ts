import { Asset } from "expo-asset";
import { delMany, entries, setMany } from "idb-keyval";
import { useSimulatorStore } from "@/dev/simulator";
import type { FileStore } from "@/services/files";
import { createMemoryFiles } from "./memoryFiles";

const SAVE_DELAY_MILLIS = 300;

const contents = new Map<string, Uint8Array>();
const changedPaths = new Set<string>();

/** Copies the changed files to IndexedDB, where they survive a reload. */
export async function saveBrowserFiles(): Promise<void> {
  const paths = [...changedPaths];
  changedPaths.clear();
  const storedPaths = paths.filter((path) => contents.has(path));
  await Promise.all([
    setMany(storedPaths.map((path) => [path, contents.get(path)?.slice()])),
    delMany(paths.filter((path) => !contents.has(path))),
  ]);
}

export async function loadBrowserFiles(): Promise<void> {
  for (const [path, bytes] of await entries<string, Uint8Array>()) {
    contents.set(path, bytes);
  }
}

export const browserFiles: FileStore = createMemoryFiles({
  contents,
  isDiskFull: () => useSimulatorStore.getState().isDiskFull,
  onChange(path) {
    // A browser test saves only before it restarts the app, which spares it copying the map bundle.
    if (changedPaths.size === 0 && !navigator.webdriver) {
      setTimeout(saveBrowserFiles, SAVE_DELAY_MILLIS);
    }
    changedPaths.add(path);
  },
  async readAsset(assetModule) {
    const response = await fetch(Asset.fromModule(assetModule).uri);
    return new Uint8Array(await response.arrayBuffer());
  },
});
