import type { FileStore } from "@/services/files";

const FORMAT_VERSION = 1;

/** Returns null for a missing file. Throws `SyntaxError` for a damaged one. */
export async function readVersionedFile<Content>(
  files: FileStore,
  path: string
): Promise<Content | null> {
  const text = await files.readText(path);
  if (text === null) {
    return null;
  }
  const file: { content?: Content; version?: number } | null = JSON.parse(text);
  if (typeof file?.version === "number" && file.version !== FORMAT_VERSION) {
    throw new Error(`${path} has format version ${file.version}; expected ${FORMAT_VERSION}.`);
  }
  if (!file?.content) {
    throw new SyntaxError(`${path} has no content.`);
  }
  return file.content;
}

/** A rejection handler for `readVersionedFile` that treats a damaged file as a missing one. */
export function ignoreDamagedFile(error: unknown): null {
  if (error instanceof SyntaxError) {
    return null;
  }
  throw error;
}

export function writeVersionedFile(
  files: FileStore,
  path: string,
  content: unknown
): Promise<void> {
  return files.write(path, JSON.stringify({ version: FORMAT_VERSION, content }));
}
