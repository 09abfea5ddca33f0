import type { FileStore } from "@/lib/device/device-services";

/** A file's content is the URI that it was copied from, or its text. */
export class FakeFileStore implements FileStore {
  documentDirectory = "file:///container-1/Documents";
  isFull = false;
  readonly files = new Map<string, { content: string; byteCount: number; modifiedAt: number }>();

  getUri = (path: string) => `${this.documentDirectory}/${path}`;

  getByteCount = (path: string) => this.files.get(path)?.byteCount ?? null;

  listFiles = (directory: string) =>
    [...this.files]
      .filter(([path]) => path.startsWith(`${directory}/`))
      .map(([path, file]) => ({ path, ...file }));

  copyFile = (sourceUri: string, path: string) =>
    Promise.resolve().then(() => this.writeText(path, sourceUri));

  downloadFile = this.copyFile;

  readText = (path: string) => Promise.resolve(this.files.get(path)?.content ?? "");

  writeText = (path: string, content: string) => {
    if (this.isFull) throw new Error("ENOSPC");
    this.files.set(path, { content, byteCount: content.length, modifiedAt: Date.now() });
  };

  appendFilePart = (form: FormData, field: string, path: string) =>
    form.append(field, this.getUri(path));

  deleteFile = (path: string) => void this.files.delete(path);

  deleteDirectory = (directory: string) =>
    this.listFiles(directory).forEach(({ path }) => this.deleteFile(path));

  clearMediaCache = jest.fn();
}
