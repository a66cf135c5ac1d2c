import { type UseQueryResult, useQuery, useQueryClient } from "@tanstack/react-query";
import { savedPlanText } from "@/i18n/savedPlans";
import type { FileStore } from "@/services/files";
import {
  listSavedPlans,
  readSavedPlan,
  type SavedPlan,
  type SavedPlanList,
} from "@/services/plans/savedPlans";
import { showToast } from "@/store/useFeedbackStore";
import { useServices } from "./useServices";

const QUERY_KEY = "savedPlans";

export function useSavedPlanList(): UseQueryResult<SavedPlanList> {
  const { files } = useServices();
  return useQuery({ queryFn: () => listSavedPlans(files), queryKey: [QUERY_KEY], retry: false });
}

export function useSavedPlan(id: string | null): UseQueryResult<SavedPlan | null> {
  const { files } = useServices();
  return useQuery({
    queryFn: () => (id === null ? null : readSavedPlan(files, id)),
    queryKey: [QUERY_KEY, id],
    retry: false,
  });
}

/** Returns a function that runs a change to the saved plans, reports a failure, and resolves to whether it succeeded. */
export function useSavedPlanWriter(): (
  change: (files: FileStore) => Promise<void>
) => Promise<boolean> {
  const { files } = useServices();
  const queryClient = useQueryClient();
  return async (change) => {
    const isWritten = await change(files).then(
      () => true,
      () => false
    );
    if (!isWritten) {
      showToast(savedPlanText.writeFailed);
    }
    await queryClient.invalidateQueries({ queryKey: [QUERY_KEY] });
    return isWritten;
  };
}
