import { type Href, router } from "expo-router";
import { getSimulatedTime } from "@/dev/simulator";
import { setSubscriptionEnd } from "@/dev/standIns/billing";
import { saveBrowserFiles } from "@/dev/standIns/browserFiles";
import { type Output, useOutputStore } from "@/dev/standIns/outputs";
import { showImageToCamera } from "@/dev/standIns/scanner";
import type { Services } from "@/services/services";
import { flushPersistedStores } from "@/store/persistence";
import { advanceClock, type SimulatorState, updateSimulator } from "../simulator";

export function setSimulator(_services: Services, changes: Partial<SimulatorState>): void {
  updateSimulator(changes);
}

export function advanceTime(_services: Services, durationMillis: number): void {
  advanceClock(durationMillis);
}

export function lapseSubscription(): void {
  setSubscriptionEnd(getSimulatedTime() - 1000);
}

export function getOutputs(): Output[] {
  return useOutputStore.getState().outputs;
}

export function setClipboard(services: Services, text: string): Promise<void> {
  return services.clipboard.setText(text);
}

export function scanImage(_services: Services, imageUrl: string): Promise<boolean> {
  return showImageToCamera(imageUrl);
}

export function openRoute(_services: Services, route: string): void {
  router.navigate(route as Href);
}

export async function saveAllData(): Promise<void> {
  await Promise.all([flushPersistedStores(), saveBrowserFiles()]);
}
