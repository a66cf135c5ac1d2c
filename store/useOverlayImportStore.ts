import { create } from "zustand";
import { checkOverlayFileSize } from "@/domain/overlays/kml/kmlText";
import { OverlayFileError, type OverlayFileErrorCode } from "@/domain/overlays/overlayFileError";
import { createOverlayParseTask, type ParsedOverlay } from "@/domain/overlays/parseOverlayFile";
import type { Pickers } from "@/services/exchange";
import { runTaskInSlices } from "@/services/runTaskInSlices";

export type OverlayImport =
  | { fileName: string; percent: number; status: "reading" }
  | { errorCode: OverlayFileErrorCode | "unreadable"; fileName: string | null; status: "failed" }
  | { fileName: string; overlay: ParsedOverlay; status: "parsed" };

/** The file that is being imported. It changes no overlay until the user confirms the preview. */
export const useOverlayImportStore = create<{ current: OverlayImport | null }>(() => ({
  current: null,
}));

let parseController = new AbortController();

export function cancelOverlayImport(): void {
  parseController.abort();
  useOverlayImportStore.setState({ current: null });
}

function setProgress(fileName: string, fraction: number): void {
  const percent = Math.floor(fraction * 100);
  const { current } = useOverlayImportStore.getState();
  if (current?.status !== "reading" || current.percent !== percent) {
    useOverlayImportStore.setState({ current: { fileName, percent, status: "reading" } });
  }
}

/** Lets the user pick a file and parses it. Resolves to whether there is an overlay to preview. */
export async function pickOverlayFile(pickers: Pickers): Promise<boolean> {
  cancelOverlayImport();
  parseController = new AbortController();
  const { signal } = parseController;
  let fileName: string | null = null;
  try {
    const file = await pickers.pickDocument();
    if (!file) {
      return false;
    }
    fileName = file.name;
    checkOverlayFileSize(file.sizeBytes);
    setProgress(file.name, 0);
    const task = createOverlayParseTask(await file.readBytes(), (fraction) =>
      setProgress(file.name, fraction)
    );
    const overlay = await runTaskInSlices(task, signal);
    if (overlay) {
      useOverlayImportStore.setState({ current: { fileName, overlay, status: "parsed" } });
    }
    return overlay !== null;
  } catch (error) {
    const errorCode = error instanceof OverlayFileError ? error.code : "unreadable";
    useOverlayImportStore.setState({ current: { errorCode, fileName, status: "failed" } });
    return false;
  }
}
