import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

import type { TokenStore } from "@/lib/device/device-services";

const TOKEN_KEY = "auth_token";

export const tokenStore: TokenStore = {
  readToken: () => getItemAsync(TOKEN_KEY),
  saveToken: (token) => setItemAsync(TOKEN_KEY, token),
  deleteToken: () => deleteItemAsync(TOKEN_KEY),
};
