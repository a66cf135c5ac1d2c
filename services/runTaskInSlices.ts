import type { Task } from "@/domain/tasks/task";

/** Shorter than a frame, and several slices in one event-loop turn still stay under 50 ms. */
const SLICE_MILLIS = 12;

/**
 * Runs `task` and returns to the event loop between slices. Resolves to null once `signal` is
 * aborted. In the background, Android fires timers only while a location event is being handled.
 */
export function runTaskInSlices<Result>(task: Task<Result>): Promise<Result>;
export function runTaskInSlices<Result>(
  task: Task<Result>,
  signal: AbortSignal | undefined
): Promise<Result | null>;
export async function runTaskInSlices<Result>(
  task: Task<Result>,
  signal?: AbortSignal
): Promise<Result | null> {
  let sliceEnd = performance.now() + SLICE_MILLIS;
  while (!signal?.aborted) {
    const step = task.next();
    if (step.done) {
      return step.value;
    }
    if (performance.now() >= sliceEnd) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceEnd = performance.now() + SLICE_MILLIS;
    }
  }
  return null;
}
