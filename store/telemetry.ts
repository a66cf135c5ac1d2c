import { type ApiSchemas, createApiClient } from "@/services/api/client";
import type { Network } from "@/services/network";
import { usePreferencesStore } from "./usePreferencesStore";

type Counter = ApiSchemas["TelemetryCounter"];

const DISALLOWED_NAME_CHARACTERS = /[^A-Za-z_.:/-]/g;

const counters = new Map<string, Counter>();

/** Counts an event if the user has opted in. `name` is a route pattern or an error class, never user data. */
export function countEvent(kind: Counter["kind"], name: string): void {
  if (usePreferencesStore.getState().isTelemetryEnabled) {
    const key = `${kind} ${name}`;
    counters.set(key, {
      count: (counters.get(key)?.count ?? 0) + 1,
      kind,
      name: name.replace(DISALLOWED_NAME_CHARACTERS, ""),
    });
  }
}

/** Sends the counts without a token. Counts that cannot be sent are dropped. */
export async function sendTelemetry(
  network: Network,
  build: { appVersion: string; platform: string }
): Promise<void> {
  const body = { ...build, counters: [...counters.values()] };
  counters.clear();
  if (body.counters.length > 0 && usePreferencesStore.getState().isTelemetryEnabled) {
    await createApiClient(network)
      .POST("/telemetry", { body })
      .catch(() => undefined);
  }
}
