/**
 * A long computation that yields every few milliseconds of work, so that its runner can pause or
 * cancel it. Compose tasks with `yield*`.
 */
export type Task<Result> = Generator<void, Result, void>;

/** Runs `task` to its end without pausing. */
export function runTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}
