import { useRef, useState } from "react";
import { type GpxFault, GpxFileError } from "@/domain/gpx/gpxFileError";
import { useServices } from "@/hooks/useServices";
import { type GpxImportReport, importGpxFile } from "@/services/flights/importGpx";
import { refetchLogbook } from "@/store/logbook";

export type GpxImportState =
  | { status: "closed" | "open" }
  | { status: "running"; fileName: string; percent: number }
  | { status: "finished"; report: GpxImportReport }
  /** `fault` is null when the phone could not read the file or store a flight. */
  | { status: "failed"; fault: GpxFault | null };

export interface GpxImport {
  /** Also cancels an import that is running. */
  close: () => void;
  importFile: () => void;
  open: () => void;
  state: GpxImportState;
}

export function useGpxImport(): GpxImport {
  const services = useServices();
  const [state, setState] = useState<GpxImportState>({ status: "closed" });
  const controllerRef = useRef<AbortController | null>(null);

  async function pickAndImport(signal: AbortSignal): Promise<GpxImportState | null> {
    const file = await services.pickers.pickDocument();
    if (!file) {
      return null;
    }
    let shownPercent: number | null = null;
    const onProgress = (fraction: number): void => {
      const percent = Math.floor(100 * fraction);
      if (percent !== shownPercent && !signal.aborted) {
        shownPercent = percent;
        setState({ fileName: file.name, percent, status: "running" });
      }
    };
    onProgress(0);
    const report = await importGpxFile(services, file, { onProgress, signal });
    return report && { report, status: "finished" };
  }

  async function importFile(): Promise<void> {
    const controller = new AbortController();
    controllerRef.current = controller;
    const outcome = await pickAndImport(controller.signal).catch(
      (error): GpxImportState => ({
        fault: error instanceof GpxFileError ? error.fault : null,
        status: "failed",
      })
    );
    if (outcome && !controller.signal.aborted) {
      setState(outcome);
    }
    await refetchLogbook();
  }

  return {
    close() {
      controllerRef.current?.abort();
      setState({ status: "closed" });
    },
    importFile,
    open: () => setState({ status: "open" }),
    state,
  };
}
