import { once } from 'es-toolkit';
import { openDB, type DBSchema } from 'idb';
import type { Documents } from '@platform/files';
import type { SharedFile } from '../../standIns/deviceState';
import type { BlobStore } from '../../standIns/fileStore';

interface FileDatabase extends DBSchema {
  files: { key: string; value: Blob };
}

export function createIndexedDbBlobStore(): BlobStore {
  const openDatabase = once(() =>
    openDB<FileDatabase>('preview-files', 1, {
      upgrade: (database) => database.createObjectStore('files'),
    }),
  );
  return {
    get: async (path) => (await openDatabase()).get('files', path),
    set: async (path, blob) => (await openDatabase()).put('files', blob, path),
    delete: async (path) => (await openDatabase()).delete('files', path),
    keys: async () => (await openDatabase()).getAllKeys('files'),
  };
}

/** Opens the browser's file chooser. Resolves with an empty list if it is cancelled. */
export function chooseFiles(options: { accept: string; multiple?: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), options, {
    type: 'file',
    hidden: true,
  });
  return new Promise<File[]>((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    document.body.append(input);
    input.click();
  }).finally(() => input.remove());
}

export const documents: Documents = {
  async pickCsvFiles() {
    const files = await chooseFiles({ accept: '.csv,text/csv', multiple: true });
    return files.map((file) => ({
      name: file.name,
      sizeBytes: file.size,
      // Chromium's `file.text()` also decodes UTF-16, which a phone does not.
      readText: async () => new TextDecoder().decode(await file.arrayBuffer()),
    }));
  },
};

export function downloadFile({ name, mimeType, content }: SharedFile): void {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
