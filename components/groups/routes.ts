import { router } from "expo-router";
import type { ApiSchemas } from "@/services/api/client";

export function openGroup(
  groupId: string,
  page?: "members" | "invite" | "flights" | "map" | "transfer"
): void {
  router.push(page ? `/groups/${groupId}/${page}` : `/groups/${groupId}`);
}

export function openSharedFlight({ id, pilot }: ApiSchemas["SharedFlight"]): void {
  router.push({ params: { flightId: id, pilotId: pilot.id }, pathname: "/shared-flight" });
}
