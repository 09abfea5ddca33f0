import { tokenStore } from "@/lib/device/expo/token-store";

const mockKeychain = new Map<string, string>();

jest.mock("expo-secure-store", () => ({
  getItemAsync: (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: (key: string, value: string) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key "${key}"`);
    mockKeychain.set(key, value);
  },
  deleteItemAsync: (key: string) => mockKeychain.delete(key),
}));

it("reads back the saved token", async () => {
  await tokenStore.saveToken("secret");

  expect(await tokenStore.readToken()).toBe("secret");
});

it("leaves nothing in the keychain after deletion", async () => {
  await tokenStore.saveToken("secret");

  await tokenStore.deleteToken();

  expect(mockKeychain.size).toBe(0);
});
