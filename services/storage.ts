import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";

/** For small values: Android limits one value to about 2 MB and all of them to 6 MB. */
export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  "getAllKeys" | "getItem" | "removeItem" | "setItem"
>;

export interface TokenStore {
  deleteToken: () => Promise<void>;
  /** Resolves to null when no token is stored. A rejection does not mean that the user signed out. */
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
}
