import type { Bounds } from "@/domain/geo/position";
import { getBoundsSizeM } from "@/domain/maps/viewport";
import { type Formatter, formatByteCount, formatNumber, formatQuantity } from "./formatter";

function formatPercent(fraction: number): string {
  return `${formatNumber(Math.floor(fraction * 100))}%`;
}

export const offlineText = {
  title: "Offline maps",
  newArea: "Download an area",
  empty: {
    title: "Take the map with you",
    body: "Download your flying area, and its fields, power lines and terrain work without a signal.",
  },
  loadFailed: {
    title: "Your offline areas can’t be read",
    body: "Nothing has been deleted. The stored map still shows.",
  },
  reset: "Reset offline maps",
  confirmReset: {
    title: "Reset the offline maps?",
    body: "This deletes the downloaded maps. You’ll need a connection to download your areas again.",
    confirmLabel: "Reset",
    isDestructive: true,
  },
  alsoStored: "Also on this phone",
  offline: "You’re offline. Stored areas work; downloads need a connection.",
  measuring: "Checking what is stored",
  stored: (byteCount: number, date: string): string => `${formatByteCount(byteCount)} · ${date}`,
  partlyStored: (byteCount: number, totalByteCount: number): string =>
    `${formatByteCount(byteCount)} of ${formatByteCount(totalByteCount)}`,
  progress: (fraction: number, totalByteCount: number): string =>
    `${formatPercent(fraction)} of ${formatByteCount(totalByteCount)}`,
  coverage: (fraction: number): string =>
    `The detailed map covers ${formatPercent(Math.max(0.01, fraction))} of this area.`,
  states: {
    ready: "Ready offline",
    outdated: "Update available",
    incomplete: "Incomplete",
    downloading: "Downloading",
    failed: "Stopped",
    deleting: "Deleting",
  },
  failures: {
    connection:
      "The connection failed, and what arrived is kept. On hotel Wi-Fi, you may need to sign in again.",
    noDetail: "The detailed map of this area is no longer offered.",
    storageFull: "The phone is full. Free some space, then resume.",
  },
  actions: { cancel: "Cancel", resume: "Resume", update: "Update" },
  describeAction: (action: string, name: string): string => `${action} ${name}`,
  confirmDelete: (name: string) => ({
    title: `Delete ${name}?`,
    body: "You’ll need a connection to see the detailed map there.",
    confirmLabel: "Delete",
    isDestructive: true,
  }),
  deleteFailed: "Some files couldn’t be deleted. Try again.",
  overview: { title: "World overview", subtitle: "Built in, with the Albuquerque area" },
  cache: {
    title: "Recently viewed map",
    subtitle: (byteCount: number): string =>
      byteCount > 0 ? `${formatByteCount(byteCount)} · temporary` : "Empty",
    clear: "Clear",
    confirmClear: {
      title: "Clear the recently viewed map?",
      body: "Your downloaded areas stay.",
      confirmLabel: "Clear",
    },
  },
  winds: {
    title: "Forecast winds",
    none: "None stored yet",
    age: (age: string): string => `Newest fetched ${age} ago`,
  },
  picker: {
    title: "New offline area",
    hint: "Move and zoom the map to frame the area.",
    noArea: "No area chosen",
    name: "Name",
    defaultName: "My flying area",
    download: "Download",
    downloadSize: (byteCount: number, isExact: boolean): string =>
      `Download ${isExact ? "" : "~"}${formatByteCount(byteCount)}`,
    noDetail: "No detailed map here yet. What you see already works offline.",
    showRegion: (name: string): string => `Nearest: ${name}`,
    offline: "You’re offline. Connect to download an area.",
    noRoom: "This area doesn’t fit on the phone. Frame a smaller one, or free some space.",
    saveFailed: "The area couldn’t be saved. The phone may be full.",
  },
};

/** Returns text such as "12.4 × 18.0 km". */
export function describeAreaSize(bounds: Bounds, format: Formatter): string {
  const { height, width } = getBoundsSizeM(bounds);
  const unit = format.units.distance;
  return `${formatQuantity(width, unit, 1).value} × ${formatQuantity(height, unit, 1).text}`;
}
