import { imageEditor } from "@/lib/device/expo/image-editor";

const mockImage = { width: 0, height: 0, saveAsync: jest.fn(), release: jest.fn() };
const mockContext = {
  renderAsync: () => Promise.resolve(mockImage),
  resize: jest.fn(),
  crop: jest.fn(),
  release: jest.fn(),
};

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { PNG: "png", JPEG: "jpeg" },
}));

it.each([
  { width: 4000, height: 3000, expectedCalls: [[{ width: 1600 }]] },
  { width: 3000, height: 4000, expectedCalls: [[{ height: 1600 }]] },
  { width: 1600, height: 900, expectedCalls: [] },
])("limits only the longer side of $width×$height", async ({ width, height, expectedCalls }) => {
  Object.assign(mockImage, { width, height });

  await imageEditor.editImage("file:///a.jpg", { format: "jpeg" });

  expect(mockContext.resize.mock.calls).toEqual(expectedCalls);
});

it("crops in the pixels of the decoded image", async () => {
  Object.assign(mockImage, { width: 1000, height: 600 });

  await imageEditor.editImage("file:///a.jpg", {
    format: "jpeg",
    cropArea: { left: 0.1, top: 0.5, right: 0.6, bottom: 1 },
  });

  expect(mockContext.crop).toHaveBeenCalledWith({
    originX: 100,
    originY: 300,
    width: 500,
    height: 300,
  });
});

it("releases native memory when saving fails", async () => {
  Object.assign(mockImage, { width: 100, height: 100 });
  mockImage.saveAsync.mockRejectedValueOnce(new Error("Disk full"));

  await expect(imageEditor.editImage("file:///a.png", { format: "png" })).rejects.toThrow(
    "Disk full",
  );

  expect([mockContext.release.mock.calls.length, mockImage.release.mock.calls.length]).toEqual([
    1, 1,
  ]);
});
