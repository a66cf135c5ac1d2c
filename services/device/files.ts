// biome-ignore-all lint/suspicious/useAwait: `async` turns the library's synchronous throws into rejections.
import { Asset } from "expo-asset";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import type { FileStore } from "@/services/files";

/** Content that is still being written. */
const PARTIAL_SUFFIX = ".partial";
/** Complete content that is about to replace a file. */
const REPLACEMENT_SUFFIX = ".replacement";

function getFile(path: string): File {
  return new File(Paths.document, path);
}

/** Returns the file if it exists, after finishing a replacement that a killed process interrupted. */
function findFile(path: string): File | null {
  const file = getFile(path);
  if (file.exists) {
    return file;
  }
  const replacement = getFile(path + REPLACEMENT_SUFFIX);
  if (!replacement.exists) {
    return null;
  }
  replacement.moveSync(file);
  return file;
}

export const deviceFiles: FileStore = {
  async appendText(path, text) {
    const file = findFile(path) ?? getFile(path);
    if (!file.exists) {
      file.create({ intermediates: true });
    }
    // On iOS, `write` with `append` raises an Objective-C exception on a full disk; a handle throws.
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(new TextEncoder().encode(text));
    } finally {
      handle.close();
    }
  },

  async delete(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) {
      directory.delete();
    } else {
      findFile(path)?.delete();
      findFile(path + REPLACEMENT_SUFFIX)?.delete();
    }
  },

  getAbsolutePath: (path) => decodeURIComponent(new URL(getFile(path).uri).pathname),

  getAvailableBytes: async () => Paths.availableDiskSpace,

  getSizeBytes: async (path) => findFile(path)?.size ?? null,

  async list(path) {
    const directory = new Directory(Paths.document, path);
    const entries = directory.exists ? directory.list() : [];
    const isDirectoryByName = new Map(
      entries
        .filter((entry) => !entry.name.endsWith(PARTIAL_SUFFIX))
        .map((entry) => [entry.name.replace(REPLACEMENT_SUFFIX, ""), entry instanceof Directory])
    );
    return [...isDirectoryByName].map(([name, isDirectory]) => ({ isDirectory, name }));
  },

  async readAsset(assetModule) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    return new File(asset.localUri ?? asset.uri).bytes();
  },

  readBytes: async (path) => findFile(path)?.bytes() ?? null,

  async readRange(path, offset, byteCount) {
    const file = findFile(path);
    if (!file) {
      return null;
    }
    const availableByteCount = Math.min(byteCount, file.size - offset);
    if (availableByteCount <= 0) {
      return new Uint8Array();
    }
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(availableByteCount);
    } finally {
      handle.close();
    }
  },

  readText: async (path) => findFile(path)?.text() ?? null,

  async write(path, content) {
    const partial = getFile(path + PARTIAL_SUFFIX);
    partial.create({ intermediates: true, overwrite: true });
    try {
      partial.write(content);
    } catch (error) {
      partial.delete();
      throw error;
    }
    // A move deletes its destination first, so the content is marked complete before it replaces a file.
    // Each move also points `partial` at the new location.
    if (findFile(path)) {
      partial.moveSync(getFile(path + REPLACEMENT_SUFFIX), { overwrite: true });
    }
    partial.moveSync(getFile(path), { overwrite: true });
  },
};
