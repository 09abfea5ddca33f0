import type { FileStore } from "@/lib/device/device-services";
import { del, entries, set } from "idb-keyval";

import { convertToAac } from "@/dev/browser/aac-converter";

/** Keeps files in IndexedDB, and mirrors them in memory because parts of `FileStore` are synchronous. */
export async function createBrowserFileStore(): Promise<FileStore> {
  const files = new Map<string, { file: File; uri: string }>();
  const mirrorFile = (path: string, file: File) =>
    files.set(path, { file, uri: URL.createObjectURL(file) });
  for (const [path, file] of await entries<string, File>()) mirrorFile(path, file);

  function getFile(path: string): File {
    const entry = files.get(path);
    if (!entry) throw new Error(`No file at "${path}".`);
    return entry.file;
  }

  function saveFile(path: string, blob: Blob): Promise<void> {
    const file = new File([blob], path, { type: blob.type });
    mirrorFile(path, file);
    return set(path, file);
  }

  function deleteFile(path: string): void {
    files.delete(path);
    void del(path);
  }

  const listPaths = (directory: string) =>
    [...files.keys()].filter((path) => path.startsWith(`${directory}/`));

  return {
    getUri: (path) => files.get(path)?.uri ?? "about:blank",
    getByteCount: (path) => files.get(path)?.file.size ?? null,
    listFiles: (directory) =>
      listPaths(directory).map((path) => ({
        path,
        byteCount: getFile(path).size,
        modifiedAt: getFile(path).lastModified,
      })),
    copyFile: async (sourceUri, path) => {
      const blob = await fetchBlob(sourceUri);
      await saveFile(path, path.endsWith(".m4a") ? await convertToAac(blob) : blob);
    },
    downloadFile: async (url, path, headers) => saveFile(path, await fetchBlob(url, headers)),
    readText: (path) => getFile(path).text(),
    writeText: (path, text) => void saveFile(path, new Blob([text])),
    appendFilePart: (form, field, path) => form.append(field, getFile(path)),
    deleteFile,
    deleteDirectory: (directory) => listPaths(directory).forEach(deleteFile),
    // A browser keeps picked and recorded files only in memory.
    clearMediaCache: () => undefined,
  };
}

async function fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}.`);
  return response.blob();
}
