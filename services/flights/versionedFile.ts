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
  const { version, content }: { version: number; content: Content } = JSON.parse(text);
  if (version !== FORMAT_VERSION) {
    throw new Error(`${path} has format version ${version}; expected ${FORMAT_VERSION}.`);
  }
  return content;
}

export function writeVersionedFile(
  files: FileStore,
  path: string,
  content: unknown
): Promise<void> {
  return files.write(path, JSON.stringify({ version: FORMAT_VERSION, content }));
}
