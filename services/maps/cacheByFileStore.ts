import type { FileStore } from "@/services/files";

/** Returns a function that calls `load` once for each file store, and again after a rejection. */
export function cacheByFileStore<Value>(
  load: (files: FileStore) => Promise<Value>
): (files: FileStore) => Promise<Value> {
  const promises = new WeakMap<FileStore, Promise<Value>>();
  return (files) => {
    const promise =
      promises.get(files) ??
      load(files).catch((error: unknown) => {
        promises.delete(files);
        throw error;
      });
    promises.set(files, promise);
    return promise;
  };
}
