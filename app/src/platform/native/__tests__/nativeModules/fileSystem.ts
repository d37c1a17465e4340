import { NativeModules } from 'react-native';

/** File contents by absolute path. Writes reject where the iOS or the Android module would. */
export const disk = new Map();
const directories = new Set();

export function resetDisk() {
  disk.clear();
  directories.clear();
  directories.add('/cache').add('/documents');
}

const listTree = (root) =>
  [...disk.keys(), ...directories].filter((path) => `${path}/`.startsWith(`${root}/`));

function readContent(path) {
  if (!disk.has(path)) throw new Error(`ENOENT: ${path}`);
  return disk.get(path);
}

function createFile(path, content) {
  if (disk.has(path)) throw new Error(`EEXIST: ${path}`);
  if (!directories.has(path.replace(/\/[^/]+$/, ''))) throw new Error(`ENOENT: ${path}`);
  disk.set(path, content);
}

export const fileSystemModule = {
  getConstants: () => ({ CachesDirectoryPath: '/cache', DocumentDirectoryPath: '/documents' }),
  exists: async (path) => listTree(path).length > 0,
  mkdir: jest.fn(async (path) => directories.add(path)),
  copyFile: async (source, target) => createFile(target, readContent(source)),
  async moveFile(source, target) {
    createFile(target, readContent(source));
    disk.delete(source);
  },
  async unlink(root) {
    const paths = listTree(root);
    if (paths.length === 0) throw new Error(`ENOENT: ${root}`);
    paths.forEach((path) => disk.delete(path) || directories.delete(path));
  },
  stat: async (path) => ({ size: Buffer.byteLength(readContent(path)) }),
  readDir: async (root) =>
    listTree(root)
      .filter((path) => disk.has(path))
      .map((path) => ({ name: path.slice(root.length + 1) })),
  readFile: async (path) => Buffer.from(readContent(path)).toString('base64'),
  writeFile: async (path, base64) => createFile(path, Buffer.from(base64, 'base64').toString()),
  uploadFiles: jest.fn(),
  downloadFile: jest.fn(),
  stopUpload: jest.fn(),
  stopDownload: jest.fn(),
};

NativeModules.ReactNativeFs = fileSystemModule;
