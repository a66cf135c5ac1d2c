import { startTransition, useEffect, useState } from "react";
import type { Task } from "@/domain/tasks/task";
import { runTaskInSlices } from "@/services/runTaskInSlices";

export interface TaskResult<Result> {
  /** False while `result` still belongs to an earlier task. */
  isCurrent: boolean;
  /** Null until the first task has finished, and while there is no task. */
  result: Result | null;
}

/** Runs a task in slices, and cancels it when the memoized `createTask` changes. */
export function useTaskResult<Result>(createTask: (() => Task<Result>) | null): TaskResult<Result> {
  const [latest, setLatest] = useState<{ createTask: unknown; result: Result } | null>(null);
  useEffect(() => {
    if (!createTask) {
      return;
    }
    const controller = new AbortController();
    runTaskInSlices(createTask(), controller.signal).then((result) => {
      if (result !== null && !controller.signal.aborted) {
        startTransition(() => setLatest({ createTask, result }));
      }
    });
    return () => controller.abort();
  }, [createTask]);
  return {
    isCurrent: latest?.createTask === createTask,
    result: createTask && latest ? latest.result : null,
  };
}
