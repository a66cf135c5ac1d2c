import { runTaskInSlices } from "@/services/runTaskInSlices";

function* repeatUntil(isDone) {
  while (!isDone()) {
    yield;
  }
  return "done";
}

it("lets timers fire while the task runs", async () => {
  const onTimer = jest.fn();
  setTimeout(onTimer, 0);
  await expect(runTaskInSlices(repeatUntil(() => onTimer.mock.calls.length > 0))).resolves.toBe(
    "done"
  );
});

it("resolves to null once it is aborted", async () => {
  const controller = new AbortController();
  const result = runTaskInSlices(
    repeatUntil(() => false),
    controller.signal
  );
  controller.abort();
  await expect(result).resolves.toBeNull();
});
