import { shallow } from "zustand/shallow";
import type { LatLon } from "@/domain/geo/position";
import type { ResolvedLaunch } from "@/domain/planning/flightPlan";
import { applySiteElevation, thinLayers, type WindObservation } from "@/domain/wind/observation";
import type { WindLayer } from "@/domain/wind/windLayer";
import { createPersistedStore } from "./persistence";

const MAX_OBSERVATIONS_PER_KIND = 20;

interface FlightWinds {
  flightId: string;
  position: LatLon;
  layers: readonly WindLayer[];
}

interface WindObservationState {
  /** The most recently saved first. */
  observations: WindObservation[];
  /** Replaces an observation with the same id. */
  addObservation: (observation: WindObservation) => void;
  /** Replaces the winds that were published for the same flight. */
  publishFlightWinds: (winds: FlightWinds) => void;
  removeObservation: (id: string) => void;
  /** Undoes the removal of the observation that was at `index`. */
  restoreObservation: (observation: WindObservation, index: number) => void;
}

export const useWindObservationStore = createPersistedStore<WindObservationState>(
  { name: "windObservations", partialize: ({ observations }) => ({ observations }), version: 1 },
  (set, get) => ({
    observations: [],
    addObservation: (observation) => {
      const others = get().observations.filter((other) => other.id !== observation.id);
      const evicted = others
        .filter((other) => other.kind === observation.kind)
        .slice(MAX_OBSERVATIONS_PER_KIND - 1);
      const layers = [...observation.layers].sort(
        (first, second) => first.altitudeM - second.altitudeM
      );
      const { lat, lon } = observation.position;
      set({
        observations: [
          { ...observation, layers: thinLayers(layers), position: { lat, lon } },
          ...others.filter((other) => !evicted.includes(other)),
        ],
      });
    },
    publishFlightWinds: ({ flightId, layers, position }) => {
      if (layers.length > 0) {
        const observedAt = Math.max(...layers.map((layer) => layer.validAt));
        get().addObservation({
          id: flightId,
          kind: "flight",
          layers: [...layers],
          observedAt,
          position,
        });
      }
    },
    restoreObservation: (observation, index) => {
      const others = get().observations.filter((other) => other.id !== observation.id);
      set({ observations: [...others.slice(0, index), observation, ...others.slice(index)] });
    },
    removeObservation: (id) =>
      set({ observations: get().observations.filter((observation) => observation.id !== id) }),
  })
);

/** Moves the winds that were entered above the ground at `launch` to its present elevation. */
export function applyLaunchElevation(launch: ResolvedLaunch): void {
  const stored = useWindObservationStore.getState().observations;
  const observations = applySiteElevation(stored, launch, launch.elevationM);
  if (launch.elevationSource !== "unknown" && !shallow(observations, stored)) {
    useWindObservationStore.setState({ observations });
  }
}
