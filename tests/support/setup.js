jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));

jest.mock("expo-audio", () => require("./fake-audio").expoAudio);
jest.mock("expo-crypto", () => {
  const { hash, randomUUID } = require("node:crypto");
  return { randomUUID, digestStringAsync: hash, CryptoDigestAlgorithm: { SHA256: "sha256" } };
});
jest.mock("react-native-view-shot", () => ({
  // iOS returns a path without a scheme.
  captureRef: jest.fn(async () => "/tmp/capture.png"),
  releaseCapture: jest.fn(),
}));

beforeEach(() => require("@react-native-async-storage/async-storage").clear());
afterEach(() => jest.clearAllTimers());
