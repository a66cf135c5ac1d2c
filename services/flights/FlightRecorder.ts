import { findInsertionIndex, isBeforeStart } from "@/domain/recording/fixFilter";
import type { ActiveFlight, Flight } from "@/domain/recording/flight";
import {
  advancePhase,
  dismissLanding,
  type FlightPhase,
  findTouchdown,
  getMarkedLandingTime,
  getPendingTouchdown,
} from "@/domain/recording/flightPhase";
import {
  shiftFlightTimes,
  shiftPhaseTimes,
  shiftTime,
  shiftWindTimes,
} from "@/domain/recording/timeShift";
import {
  isGap,
  keepLongestGaps,
  splitAtGaps,
  updateSegmentStartIndexes,
} from "@/domain/recording/trackGaps";
import type { TrackPoint } from "@/domain/recording/trackPoint";
import { findIndexAtTime } from "@/domain/recording/trackWindow";
import { forEachInSteps } from "@/domain/tasks/forEachInSteps";
import type { Task } from "@/domain/tasks/task";
import type { Terrain } from "@/domain/terrain/terrain";
import type { EpochMillis } from "@/domain/time/epoch";
import { MAX_SAMPLE_AGE_MILLIS } from "@/domain/wind/field/driftSamples";
import {
  addTrackFix,
  createTrackWinds,
  EMPTY_TRACK_WINDS,
  getTrackWindLayers,
  type TrackWinds,
} from "@/domain/wind/field/trackWinds";
import type { FileStore } from "@/services/files";
import { runTaskInSlices } from "@/services/runTaskInSlices";
import { deleteActiveFlight, readActiveFlight, writeActiveFlight } from "./activeFlightFile";
import { deleteFlight, saveFlight } from "./savedFlights";
import { appendTrackPoints, readTrack } from "./trackFile";

const MAX_POINTS_PER_WRITE = 200;
const POINTS_PER_RESTORE_STEP = 100;
const MAX_PATH_POINT_COUNT = 600;

/**
 * The flight in progress. Every change is on disk when its promise resolves, unless
 * `hasUnsavedData` is true: then it is kept in memory and written with the next change.
 * Calls must not overlap.
 */
export class FlightRecorder {
  flight: Flight;
  phase: FlightPhase;
  /** In time order. It grows in place, so that a fix costs the same at any length. */
  track: TrackPoint[] = [];
  trackWinds: TrackWinds = EMPTY_TRACK_WINDS;

  private readonly files: FileStore;
  private segmentStartIndexes: number[] = [];
  private storedFlight: Flight;
  private unsavedPoints: TrackPoint[] = [];

  private constructor(files: FileStore, { flight, phase }: ActiveFlight) {
    this.files = files;
    this.flight = flight;
    this.storedFlight = flight;
    this.phase = phase;
  }

  /** Rejects, and creates nothing, when the flight cannot be stored. */
  static async start(files: FileStore, flight: Flight): Promise<FlightRecorder> {
    const active: ActiveFlight = { flight, phase: { kind: "beforeTakeoff" } };
    await writeActiveFlight(files, active);
    return new FlightRecorder(files, active);
  }

  /** Returns the recorder of the flight that an earlier process left unfinished, or null. */
  static async resume(files: FileStore): Promise<FlightRecorder | null> {
    const active = await readActiveFlight(files);
    if (!active) {
      return null;
    }
    const recorder = new FlightRecorder(files, active);
    await runTaskInSlices(recorder.createRestoreTask(await readTrack(files, active.flight)));
    return recorder;
  }

  get hasUnsavedData(): boolean {
    return this.flight !== this.storedFlight || this.unsavedPoints.length > 0;
  }

  get isAirborne(): boolean {
    const { state, takeoffAt } = this.flight;
    return state === "recording" && takeoffAt !== null && !getPendingTouchdown(this.phase);
  }

  /** The altitude at the take-off, or at the newest fix before it. Null without fixes. */
  get launchAltitudeM(): number | null {
    const index = findIndexAtTime(this.track, this.flight.takeoffAt ?? Number.POSITIVE_INFINITY);
    return this.track[index]?.altM ?? null;
  }

  /** Returns the track thinned for drawing, with one line for each stretch between gaps. */
  getPath(): TrackPoint[][] {
    const startIndexes = keepLongestGaps(this.track, this.segmentStartIndexes);
    return splitAtGaps(this.track, MAX_PATH_POINT_COUNT, startIndexes);
  }

  /** Stores `point` unless a stored fix is within `intervalMillis` of it. */
  async addPoint(point: TrackPoint, intervalMillis: number, terrain: Terrain | null) {
    const index = findInsertionIndex(this.track, point.t, intervalMillis);
    if (index === null || isBeforeStart(point.t, this.flight.startedAt)) {
      return;
    }
    if (index < this.track.length) {
      this.track.splice(index, 0, point);
      this.segmentStartIndexes = updateSegmentStartIndexes(
        this.track,
        this.segmentStartIndexes,
        index
      );
    } else {
      this.appendPoint(point);
      this.measureWind(point);
      const ground = terrain?.getElevation(point.lat, point.lon) ?? null;
      this.setPhase(advancePhase(this.phase, this.track, ground));
    }
    this.unsavedPoints.push(point);
    await this.flush();
  }

  updateFlight(changes: Partial<Flight>): Promise<void> {
    this.flight = { ...this.flight, ...changes };
    return this.flush();
  }

  /** Shifts every altitude of the flight, past and future, by `shiftM`. */
  shiftAltitudes(shiftM: number): Promise<void> {
    const shiftPoint = (point: TrackPoint) => ({ ...point, altM: point.altM + shiftM });
    this.track = this.track.map(shiftPoint);
    this.unsavedPoints = this.unsavedPoints.map(shiftPoint);
    this.trackWinds = createTrackWinds(this.track);
    return this.updateFlight({ altitudeOffsetM: this.flight.altitudeOffsetM + shiftM });
  }

  /** Shifts every time of the flight by `shiftMillis`, after a change of the phone's clock. */
  async shiftTimes(shiftMillis: number, now: EpochMillis): Promise<void> {
    const track: TrackPoint[] = [];
    await runTaskInSlices(
      forEachInSteps(this.track, (point) => track.push(shiftTime(point, shiftMillis)))
    );
    this.track = track;
    this.unsavedPoints = this.unsavedPoints.map((point) => shiftTime(point, shiftMillis));
    this.trackWinds = shiftWindTimes(this.trackWinds, shiftMillis);
    this.phase = shiftPhaseTimes(this.phase, shiftMillis);
    await this.updateFlight(shiftFlightTimes(this.flight, shiftMillis, now));
  }

  dismissLanding(): Promise<void> {
    this.setPhase(dismissLanding(this.phase));
    return this.flush();
  }

  /** Ends the recording at the touchdown, or at `now` when no take-off was detected. */
  markLanding(now: EpochMillis): Promise<void> {
    const hasFlown = this.phase.kind !== "beforeTakeoff";
    const touchdown = hasFlown
      ? (getPendingTouchdown(this.phase) ?? findTouchdown(this.track))
      : null;
    const landing = touchdown ?? this.track.at(-1);
    return this.updateFlight({
      endedAt: touchdown ? getMarkedLandingTime(this.track, touchdown, now) : now,
      landing: landing ? { lat: landing.lat, lon: landing.lon } : null,
      measuredWinds: hasFlown ? getTrackWindLayers(this.trackWinds) : [],
      state: "landed",
    });
  }

  /** Undoes `markLanding`. */
  continueFlight(): Promise<void> {
    this.setPhase(dismissLanding(this.phase));
    return this.updateFlight({ endedAt: null, landing: null, state: "recording" });
  }

  /** Moves the landed flight to the logbook. After a rejection it is still the active flight. */
  async save(): Promise<void> {
    await this.writePoints();
    await saveFlight(this.files, this.flight, this.track);
    await deleteActiveFlight(this.files);
  }

  async discard(): Promise<void> {
    await deleteActiveFlight(this.files);
    await deleteFlight(this.files, this.flight.id);
  }

  private *createRestoreTask(track: readonly TrackPoint[]): Task<void> {
    yield* forEachInSteps(track, (point) => this.appendPoint(point));
    const oldestWindAt = (track.at(-1)?.t ?? 0) - MAX_SAMPLE_AGE_MILLIS;
    yield* forEachInSteps(
      track.slice(findIndexAtTime(track, oldestWindAt) + 1),
      (point) => this.measureWind(point),
      POINTS_PER_RESTORE_STEP
    );
  }

  private appendPoint(point: TrackPoint): void {
    const previous = this.track.at(-1);
    if (!previous || isGap(previous, point)) {
      this.segmentStartIndexes.push(this.track.length);
    }
    this.track.push(point);
  }

  private measureWind(point: TrackPoint): void {
    // After the touchdown the phone measures the crew's movement, not the wind.
    if (point.t <= (getPendingTouchdown(this.phase)?.t ?? point.t)) {
      this.trackWinds = addTrackFix(this.trackWinds, point);
    }
  }

  private setPhase(phase: FlightPhase): void {
    if (phase !== this.phase && phase.kind !== "beforeTakeoff") {
      this.phase = phase;
      this.flight = { ...this.flight, takeoffAt: phase.takeoffAt };
    }
  }

  private async writePoints(): Promise<void> {
    while (this.unsavedPoints.length > 0) {
      const points = this.unsavedPoints.slice(0, MAX_POINTS_PER_WRITE);
      await appendTrackPoints(this.files, this.flight, points);
      this.unsavedPoints.splice(0, points.length);
    }
  }

  private async flush(): Promise<void> {
    try {
      await this.writePoints();
      if (this.flight !== this.storedFlight) {
        await writeActiveFlight(this.files, { flight: this.flight, phase: this.phase });
        this.storedFlight = this.flight;
      }
    } catch {
      // `hasUnsavedData` reports the failure, and the instruments continue from memory.
    }
  }
}
