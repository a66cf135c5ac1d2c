import { createGpxParseTask } from "@/domain/gpx/parseGpx";
import { createGpxWriteTask } from "@/domain/gpx/writeGpx";
import { createFlight } from "@/domain/recording/flight";
import { runTask } from "@/domain/tasks/task";

export function writeGpx(points, fields = {}) {
  return runTask(
    createGpxWriteTask(createFlight({ id: "flight", startedAt: 0, ...fields }), points)
  );
}

export function parseGpx(content) {
  return runTask(createGpxParseTask(new Uint8Array(Buffer.from(content))));
}

export function createPickedFile(text) {
  const bytes = new Uint8Array(Buffer.from(text));
  return { readBytes: () => Promise.resolve(bytes), sizeBytes: bytes.length };
}
