import { clear as clearBrowserFiles } from "idb-keyval";
import type { ReactNode } from "react";
import { SimulatorCheckbox } from "@/dev/panel/controls";
import { advanceClock } from "@/dev/simulator";
import { showImageToCamera } from "@/dev/standIns/scanner";
import { MILLIS_PER_HOUR } from "@/domain/time/epoch";

async function reinstallApp(): Promise<void> {
  await clearBrowserFiles();
  localStorage.clear();
  location.assign("/");
}

export default function Device(): ReactNode {
  return (
    <fieldset>
      <legend>Device</legend>
      <SimulatorCheckbox label="Offline" name="isOffline" />
      <SimulatorCheckbox label="Disk full" name="isDiskFull" />
      <SimulatorCheckbox label="App in foreground" name="isForeground" />
      <SimulatorCheckbox label="Camera allowed" name="isCameraAllowed" />
      <button onClick={() => advanceClock(MILLIS_PER_HOUR)} type="button">
        Clock +1 h
      </button>
      <button onClick={reinstallApp} type="button">
        Fresh install
      </button>
      <label>
        Show to camera
        <input
          accept="image/*"
          onChange={({ target }) =>
            target.files?.[0] && showImageToCamera(URL.createObjectURL(target.files[0]))
          }
          type="file"
        />
      </label>
    </fieldset>
  );
}
