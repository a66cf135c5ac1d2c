import { createMemoryServices } from "@/dev/createMemoryServices";
import { loadPersistedStores } from "@/store/persistence";
import { startRecording } from "@/store/recording/flightActions";
import { handleTrackedFixes } from "@/store/tracking";
import { useLivePredictionStore } from "@/store/useLivePredictionStore";
import { useRecordingStore } from "@/store/useRecordingStore";
import { createFix, START_TIME } from "./flightTracks";

/** A phone whose clock, lifecycle and disk a test controls, and whose alerts it can read. */
export async function createRecordingPhone() {
  const base = createMemoryServices();
  const state = { clockErrorMillis: 0, isDiskFull: false, isForeground: true, now: START_TIME };
  const rejectWhenFull = (write) => (path, content) =>
    state.isDiskFull ? Promise.reject(new Error("No space left on device")) : write(path, content);
  const alerts = {
    ...base.alerts,
    playAlertSound: jest.fn(),
    playHaptic: jest.fn(),
    showNotification: jest.fn(),
  };
  const phone = {
    state,
    services: {
      ...base,
      alerts,
      clock: {
        getMonotonicMillis: () => state.now - state.clockErrorMillis - START_TIME,
        getTime: () => state.now,
      },
      files: {
        ...base.files,
        appendText: rejectWhenFull(base.files.appendText),
        write: rejectWhenFull(base.files.write),
      },
      lifecycle: { ...base.lifecycle, isForeground: () => state.isForeground },
    },
    /** Delivers `points` as one batch, at the time of the last one. */
    deliverPoints(points, overrides = {}) {
      state.now = Math.max(state.now, points.at(-1).t);
      return handleTrackedFixes(
        phone.services,
        points.map((point) => createFix(point, overrides))
      );
    },
    /** Sets the phone's clock to `errorMillis` ahead of `trueTime`. */
    setTime(trueTime, errorMillis = 0) {
      state.clockErrorMillis = errorMillis;
      state.now = trueTime + errorMillis;
    },
    /** The titles of the notifications that were shown at once, not scheduled. */
    getAlertTitles: () =>
      alerts.showNotification.mock.calls.filter(([, time]) => !time).map(([{ title }]) => title),
    /** Forgets everything that is not on disk. */
    killProcess() {
      phone.services = { ...phone.services };
      useRecordingStore.setState(useRecordingStore.getInitialState());
      useLivePredictionStore.setState(useLivePredictionStore.getInitialState());
    },
    start: (setup = {}) =>
      startRecording(phone.services, { launchKg: null, plan: null, profile: null, ...setup }),
  };
  phone.killProcess();
  await loadPersistedStores(base.storage);
  return phone;
}
