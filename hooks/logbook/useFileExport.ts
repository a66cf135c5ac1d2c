import { useMutation } from "@tanstack/react-query";
import { logbookText } from "@/i18n/logbook";
import { showToast } from "@/store/useFeedbackStore";

/** Runs one export at a time, because Android rejects a second share sheet, and reports a failure. */
export function useFileExport(shareFile: () => Promise<void>): {
  isExporting: boolean;
  startExport: () => void;
} {
  const { isPending, mutate } = useMutation({
    mutationFn: shareFile,
    onError: () => showToast(logbookText.exportFailed),
  });
  return { isExporting: isPending, startExport: () => (isPending ? undefined : mutate()) };
}
