import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  stat,
} from '@dr.pogodin/react-native-fs';
import type { FileStore } from '../files';
import { removeIfExists } from './fileSystem';
import { downloadToPath, uploadFromPath } from './fileTransfer';
import { toFileUri, toReadablePath } from './fileUri';

const HTTP_OK = 200;

let temporaryFileCount = 0;

function resolvePath(path: string): string {
  if (path.split('/').includes('..')) {
    throw new Error(`path must not contain a ".." segment; received "${path}"`);
  }
  return `${DocumentDirectoryPath}/files/${path}`;
}

/** Files are written to a temporary path and then moved, so the store never holds a partial one. */
async function withTemporaryPath<Result>(write: (temporaryPath: string) => Promise<Result>) {
  const temporaryPath = `${CachesDirectoryPath}/${++temporaryFileCount}.partial`;
  // A killed process may have left a file there, and on iOS `copyFile` does not overwrite.
  await removeIfExists(temporaryPath);
  try {
    return await write(temporaryPath);
  } finally {
    await removeIfExists(temporaryPath);
  }
}

async function moveIntoStore(temporaryPath: string, path: string): Promise<void> {
  const targetPath = resolvePath(path);
  const directory = targetPath.slice(0, targetPath.lastIndexOf('/'));
  await mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
  // On iOS `moveFile` rejects if the target exists.
  await removeIfExists(targetPath);
  await moveFile(temporaryPath, targetPath);
}

export const files: FileStore = {
  importFile: (sourceUri, path) =>
    withTemporaryPath(async (temporaryPath) => {
      await copyFile(toReadablePath(sourceUri), temporaryPath);
      const { size } = await stat(temporaryPath);
      await moveIntoStore(temporaryPath, path);
      return { sizeBytes: size };
    }),

  async getUri(path) {
    const absolutePath = resolvePath(path);
    return (await exists(absolutePath)) ? toFileUri(absolutePath) : undefined;
  },

  async listFiles(directory) {
    const absolutePath = resolvePath(directory);
    return (await exists(absolutePath)) ? readdir(absolutePath) : [];
  },

  remove: async (path) => removeIfExists(resolvePath(path)),

  upload: async (transfer) => uploadFromPath({ ...transfer, path: resolvePath(transfer.path) }),

  download: (transfer) =>
    withTemporaryPath(async (temporaryPath) => {
      const response = await downloadToPath({ ...transfer, path: temporaryPath });
      if (response.status === HTTP_OK) await moveIntoStore(temporaryPath, transfer.path);
      return response;
    }),
};
