export const FLIGHTS_DIRECTORY = "flights";
export const INDEX_PATH = `${FLIGHTS_DIRECTORY}/index.json`;
export const ACTIVE_FLIGHT_PATH = `${FLIGHTS_DIRECTORY}/active.json`;
export const ACTIVE_FLIGHT_BACKUP_PATH = `${FLIGHTS_DIRECTORY}/active.backup.json`;

export function getFlightDirectory(flightId: string): string {
  return `${FLIGHTS_DIRECTORY}/${flightId}`;
}

export function getFlightPath(flightId: string): string {
  return `${getFlightDirectory(flightId)}/flight.json`;
}

/** The format version is in the name, because a header line could be lost to a truncated write. */
export function getTrackPath(flightId: string): string {
  return `${getFlightDirectory(flightId)}/track.v1.jsonl`;
}
