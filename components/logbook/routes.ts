import { router } from "expo-router";

export function openFlight(flightId: string): void {
  router.push(`/logbook/${flightId}`);
}

export function openFlightEditor(flightId: string): void {
  router.push({ params: { flightId }, pathname: "/edit-flight" });
}

export function openFlightSharing(flightId: string): void {
  router.push({ params: { flightId }, pathname: "/share-flight" });
}

export function returnToLogbook(): void {
  router.dismissTo("/logbook");
}
