import path from "node:path";

export function getReferencePath(...segments: string[]) {
  const directory = process.env.REFERENCE_DATA_DIRECTORY;
  if (!directory) {
    throw new Error("Set REFERENCE_DATA_DIRECTORY to the directory of the reference data.");
  }
  return path.resolve(directory, ...segments);
}
