import { experimental_createQueryPersister } from "@tanstack/react-query-persist-client";
import { ACCOUNT_DIRECTORY } from "@/services/account/media";
import type { FileStore } from "@/services/files";
import { runTaskInSlices } from "@/services/runTaskInSlices";
import type { AccountQuery } from "./queries";

const CACHE_VERSION = "1";
const NON_FILE_NAME_CHARACTERS = /[^\w-]+/g;

function getCachePath(key: string): string {
  return `${ACCOUNT_DIRECTORY}/cache/${key.replace(NON_FILE_NAME_CHARACTERS, ".")}json`;
}

/** Stores each answer in a file of its own. A damaged file is deleted and read again from the server. */
export function createQueryPersister<Data>(
  files: FileStore,
  reduceForCache?: AccountQuery<Data>["reduceForCache"]
): ReturnType<typeof experimental_createQueryPersister<string>> {
  return experimental_createQueryPersister({
    buster: CACHE_VERSION,
    maxAge: Number.POSITIVE_INFINITY,
    refetchOnRestore: "always",
    async serialize({ state, ...query }) {
      const data =
        reduceForCache && state.data
          ? await runTaskInSlices(reduceForCache(state.data as Data))
          : state.data;
      return JSON.stringify({ ...query, state: { ...state, data } });
    },
    storage: {
      getItem: (key) => files.readText(getCachePath(key)),
      removeItem: (key) => files.delete(getCachePath(key)),
      // On a full disk the answer stays in memory.
      setItem: (key, value) => files.write(getCachePath(key), value).catch(() => undefined),
    },
  });
}
