import type { EpochMillis } from "@/domain/time/epoch";
import type { Alerts } from "./alerts";
import type { Billing } from "./billing";
import type { Clipboard, Links, Pickers, Sharing } from "./exchange";
import type { FileStore } from "./files";
import type { LocationService } from "./location";
import type { MapComponents } from "./map";
import type { Network } from "./network";
import type { Scanner } from "./scanner";
import type { KeyValueStorage, TokenStore } from "./storage";
import type { Unsubscribe } from "./subscription";

export interface Clock {
  /** Counts from an arbitrary origin, also while the phone sleeps. Setting the clock does not affect it. */
  getMonotonicMillis: () => number;
  getTime: () => EpochMillis;
}

export interface AppLifecycle {
  isForeground: () => boolean;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake: () => Unsubscribe;
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

/** Every native capability. The phone entry passes device adapters; the development entry, stand-ins. */
export interface Services {
  alerts: Alerts;
  billing: Billing;
  clipboard: Clipboard;
  clock: Clock;
  /** Returns a random UUID. */
  createId: () => string;
  files: FileStore;
  lifecycle: AppLifecycle;
  links: Links;
  location: LocationService;
  /** Null in an Android build without a Google Maps key, where mounting a map would crash. */
  map: MapComponents | null;
  network: Network;
  pickers: Pickers;
  scanner: Scanner;
  sharing: Sharing;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
}
