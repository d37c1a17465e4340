import type { FileStore } from '@platform/files';

const TRANSFER_TIMEOUT_MS = 60_000;
const HTTP_OK = 200;

type Awaitable<Value> = Value | Promise<Value>;

/** File contents by path. A `Map` satisfies it. */
export interface BlobStore {
  get(path: string): Awaitable<Blob | undefined>;
  set(path: string, blob: Blob): unknown;
  delete(path: string): unknown;
  keys(): Awaitable<Iterable<string>>;
}

export function createFileStore(blobs: BlobStore): FileStore {
  /** A path keeps its URI until its content changes, as on a file system. */
  const objectUrls = new Map<string, string>();

  function revokeObjectUrl(path: string): void {
    const objectUrl = objectUrls.get(path);
    if (objectUrl) {
      URL.revokeObjectURL(objectUrl);
      objectUrls.delete(path);
    }
  }

  async function writeFile(path: string, blob: Blob): Promise<void> {
    await blobs.set(path, blob);
    revokeObjectUrl(path);
  }

  async function listDescendants(directory: string): Promise<string[]> {
    return Array.from(await blobs.keys()).filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    async importFile(sourceUri, path) {
      const blob = await (await fetch(sourceUri)).blob();
      await writeFile(path, blob);
      return { sizeBytes: blob.size };
    },
    async getUri(path) {
      const blob = await blobs.get(path);
      if (blob && !objectUrls.has(path)) {
        objectUrls.set(path, URL.createObjectURL(blob));
      }
      return objectUrls.get(path);
    },
    async listFiles(directory) {
      return (await listDescendants(directory))
        .map((path) => path.slice(`${directory}/`.length))
        .filter((name) => !name.includes('/'));
    },
    async remove(path) {
      for (const filePath of [path, ...(await listDescendants(path))]) {
        await blobs.delete(filePath);
        revokeObjectUrl(filePath);
      }
    },
    async upload({ path, url, headers }) {
      const body = await blobs.get(path);
      if (!body) {
        throw new Error(`No file exists at path ${path}`);
      }
      const signal = AbortSignal.timeout(TRANSFER_TIMEOUT_MS);
      const response = await fetch(url, { method: 'PUT', headers, body, signal });
      return { status: response.status, body: await response.text() };
    },
    async download({ path, url, headers }) {
      const signal = AbortSignal.timeout(TRANSFER_TIMEOUT_MS);
      const response = await fetch(url, { headers, signal });
      if (response.status === HTTP_OK) {
        await writeFile(path, await response.blob());
      }
      return { status: response.status };
    },
  };
}
