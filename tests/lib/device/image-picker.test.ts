import { File, Paths } from "expo-file-system";

import { imagePicker } from "@/lib/device/expo/image-picker";

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const picker =
  jest.requireMock<
    Record<
      | "requestCameraPermissionsAsync"
      | "launchCameraAsync"
      | "launchImageLibraryAsync"
      | "getPendingResultAsync",
      jest.Mock
    >
  >("expo-image-picker");
const PICKED = { canceled: false, assets: [{ uri: "file:///a.jpg" }] };

it("returns the camera's photo", async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue(PICKED);

  expect(await imagePicker.takePhoto()).toEqual(["file:///a.jpg"]);
});

it("reports a denied camera as unavailable", async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await imagePicker.takePhoto()).toBe("unavailable");
});

it("reports a missing camera app as unavailable", async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockRejectedValue(new Error("No activity found"));

  expect(await imagePicker.takePhoto()).toBe("unavailable");
});

it("limits the gallery to the remaining count", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(PICKED);

  await imagePicker.pickFromGallery(3);

  expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ["images"],
    allowsMultipleSelection: true,
    selectionLimit: 3,
  });
});

it.each([null, { canceled: true, assets: null }, { code: "ERR", message: "Failed" }])(
  "finds no photo in the pending result %j",
  async (result) => {
    picker.getPendingResultAsync.mockResolvedValue(result);

    expect(await imagePicker.takePendingResult(Date.now())).toEqual([]);
  },
);

it("returns the pending result after the activity was destroyed", async () => {
  picker.getPendingResultAsync.mockResolvedValue(PICKED);

  expect(await imagePicker.takePendingResult(Date.now())).toEqual(["file:///a.jpg"]);
});

it.each([
  { title: "recovers a new photo", content: "pixels", lastModified: 2_000, expectedCount: 1 },
  { title: "ignores an earlier photo", content: "pixels", lastModified: 500, expectedCount: 0 },
  { title: "ignores a cancelled capture", content: "", lastModified: 2_000, expectedCount: 0 },
])("$title after the process was killed", async ({ content, lastModified, expectedCount }) => {
  picker.getPendingResultAsync.mockResolvedValue(null);
  const file = new File(Paths.cache, "ImagePicker", "capture.jpeg");
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  jest.spyOn(File.prototype, "lastModified", "get").mockReturnValue(lastModified);

  expect(await imagePicker.takePendingResult(1_000)).toHaveLength(expectedCount);
});
