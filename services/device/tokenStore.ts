import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from "react-native-keychain";
import type { TokenStore } from "@/services/storage";

const service = "app.driftline.session";

export const keychainTokenStore: TokenStore = {
  async deleteToken() {
    await resetGenericPassword({ service });
  },
  async getToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async setToken(token) {
    // Live sharing reads the token while the screen is locked.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await setGenericPassword("session", token, { accessible, service });
  },
};
