import { File, Paths } from "expo-file-system";

import { fileStore } from "@/lib/device/expo/file-store";

const PATH = "user/attachments/photo.jpeg";

function createCacheFile(content: string): File {
  const file = new File(Paths.cache, "source.jpeg");
  file.write(content);
  return file;
}

afterEach(() => fileStore.deleteDirectory("user"));

it("keeps a copy after the cache is emptied", async () => {
  const source = createCacheFile("pixels");

  await fileStore.copyFile(source.uri, PATH);
  source.delete();

  expect(await fileStore.readText(PATH)).toBe("pixels");
});

it("lists files by relative path", () => {
  fileStore.writeText(PATH, "pixels");

  expect(fileStore.listFiles("user/attachments")).toMatchObject([{ path: PATH, byteCount: 6 }]);
});

it("deletes a missing file without an error", () => {
  expect(() => fileStore.deleteFile(PATH)).not.toThrow();
});

it("builds React Native's file part", () => {
  const form = new FormData();
  const append = jest.spyOn(form, "append").mockImplementation();

  fileStore.appendFilePart(form, "file", PATH, "image/jpeg");

  expect(append).toHaveBeenCalledWith("file", {
    uri: fileStore.getUri(PATH),
    name: "photo.jpeg",
    type: "image/jpeg",
  });
});

it("moves a finished download into place", async () => {
  jest.spyOn(File, "downloadFileAsync").mockResolvedValueOnce(createCacheFile("whole"));

  await fileStore.downloadFile("https://api.example.com/media/1", PATH, {});

  expect(await fileStore.readText(PATH)).toBe("whole");
});

it("leaves no partial file after an interrupted download", async () => {
  jest.spyOn(File, "downloadFileAsync").mockImplementationOnce((_url, target) => {
    new File(target.uri).write("par");
    return Promise.reject(new Error("Connection reset"));
  });

  await expect(fileStore.downloadFile("https://api.example.com/media/1", PATH, {})).rejects.toThrow(
    "Connection reset",
  );

  expect(fileStore.getByteCount(PATH)).toBeNull();
});

it("deletes a picked photo's original with the media cache", () => {
  const original = new File(Paths.cache, "ImagePicker", "original.jpeg");
  original.create({ intermediates: true });

  fileStore.clearMediaCache();

  expect(original.exists).toBe(false);
});
