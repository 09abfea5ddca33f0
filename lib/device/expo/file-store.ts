import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

import type { FileStore } from "@/lib/device/device-services";
import { MEDIA_CACHE_DIRECTORIES } from "@/lib/device/expo/cache-directories";

export const fileStore: FileStore = {
  getUri: (path) => openFile(path).uri,

  getByteCount(path) {
    const file = openFile(path);
    return file.exists ? file.size : null;
  },

  listFiles(path) {
    const directory = new Directory(Paths.document, path);
    const entries = directory.exists ? directory.list() : [];
    return entries
      .filter((entry) => entry instanceof File)
      .map((file) => ({
        path: `${path}/${file.name}`,
        byteCount: file.size,
        modifiedAt: file.lastModified ?? 0,
      }));
  },

  async copyFile(sourceUri, path) {
    await new File(sourceUri).copy(prepareTarget(path), { overwrite: true });
  },

  async downloadFile(url, path, headers) {
    // An interrupted download leaves a partial file on Android, so it gets a temporary name.
    const temporaryFile = await File.downloadFileAsync(url, new File(Paths.cache, randomUUID()), {
      headers,
      // Without a signal, Android reads the body on the thread that all Expo modules share.
      signal: new AbortController().signal,
    });
    await temporaryFile.move(prepareTarget(path), { overwrite: true });
  },

  readText: (path) => openFile(path).text(),

  writeText(path, text) {
    prepareTarget(path).write(text);
  },

  appendFilePart(form, field, path, mime) {
    const file = openFile(path);
    form.append(field, { uri: file.uri, name: file.name, type: mime });
  },

  deleteFile(path) {
    deleteIfPresent(openFile(path));
  },

  deleteDirectory(path) {
    deleteIfPresent(new Directory(Paths.document, path));
  },

  clearMediaCache() {
    for (const name of MEDIA_CACHE_DIRECTORIES) deleteIfPresent(new Directory(Paths.cache, name));
  },
};

function openFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareTarget(path: string): File {
  const file = openFile(path);
  file.parentDirectory.create({ idempotent: true, intermediates: true });
  return file;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
