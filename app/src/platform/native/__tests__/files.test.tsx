import { disk, fileSystemModule, resetDisk } from './nativeModules/fileSystem';
import { files } from '../files';

const STORED_PATH = '/documents/files/photos/a.jpg';
const transfer = {
  path: 'photos/a.jpg',
  url: 'https://api.invalid/photos/a',
  headers: { Authorization: 'Bearer token', 'content-type': 'image/jpeg' },
};

beforeEach(resetDisk);
afterEach(() => jest.useRealTimers());

test('imports a file from a percent-encoded URI, then lists and removes it', async () => {
  disk.set('/tmp/first bath.jpg', 'image');
  expect(await files.importFile('file:///tmp/first%20bath.jpg', 'photos/a.jpg')).toEqual({
    sizeBytes: 5,
  });
  expect(await files.getUri('photos/a.jpg')).toBe(`file://${STORED_PATH}`);
  expect(await files.listFiles('photos')).toEqual(['a.jpg']);
  await files.remove('photos');
  expect([...disk.keys()]).toEqual(['/tmp/first bath.jpg']);
});

test('an import replaces the existing file, in a directory excluded from backup', async () => {
  disk.set('/tmp/new.jpg', 'new').set(STORED_PATH, 'old');
  await files.importFile('file:///tmp/new.jpg', 'photos/a.jpg');
  expect(disk.get(STORED_PATH)).toBe('new');
  expect(fileSystemModule.mkdir).toHaveBeenLastCalledWith('/documents/files/photos', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('a failed import keeps the existing file', async () => {
  disk.set(STORED_PATH, 'old');
  await expect(files.importFile('file:///tmp/missing.jpg', 'photos/a.jpg')).rejects.toThrow(
    'ENOENT',
  );
  expect(disk.get(STORED_PATH)).toBe('old');
});

test('a missing path is not an error', async () => {
  expect(await files.getUri('photos/a.jpg')).toBeUndefined();
  expect(await files.listFiles('photos')).toEqual([]);
  await expect(files.remove('photos')).resolves.toBeUndefined();
});

test('rejects a path outside the store', async () => {
  await expect(files.remove('photos/../../async-storage')).rejects.toThrow('".." segment');
});

test.each([200, 401, 413, 503])('an upload resolves with status %i', async (statusCode) => {
  fileSystemModule.uploadFiles.mockResolvedValue({ statusCode, body: '{}' });
  expect(await files.upload(transfer)).toEqual({ status: statusCode, body: '{}' });
  expect(fileSystemModule.uploadFiles.mock.lastCall[0]).toMatchObject({
    toUrl: transfer.url,
    method: 'PUT',
    headers: transfer.headers,
    binaryStreamOnly: true,
    files: [{ filepath: STORED_PATH, filetype: 'image/jpeg' }],
  });
});

test('an upload with no response rejects', async () => {
  fileSystemModule.uploadFiles.mockResolvedValueOnce({ body: '' });
  await expect(files.upload(transfer)).rejects.toThrow('no response');
  fileSystemModule.uploadFiles.mockRejectedValueOnce(new Error('ECONNRESET'));
  await expect(files.upload(transfer)).rejects.toThrow('ECONNRESET');
});

test.each([
  [200, [STORED_PATH]],
  [206, []],
  [404, []],
])('a download with status %i leaves the files %j', async (statusCode, expectedPaths) => {
  fileSystemModule.downloadFile.mockImplementation(async ({ toFile }) => {
    disk.set(toFile, 'body');
    return { statusCode };
  });
  expect(await files.download(transfer)).toEqual({ status: statusCode });
  expect([...disk.keys()]).toEqual(expectedPaths);
  expect(fileSystemModule.downloadFile.mock.lastCall[0]).toMatchObject({
    fromUrl: transfer.url,
    headers: transfer.headers,
  });
});

test('an interrupted download leaves no file', async () => {
  fileSystemModule.downloadFile.mockImplementation(async ({ toFile }) => {
    disk.set(toFile, 'bo');
    throw new Error('ECONNRESET');
  });
  await expect(files.download(transfer)).rejects.toThrow('ECONNRESET');
  expect(disk.size).toBe(0);
});

test.each([
  ['upload', 'uploadFiles', 'stopUpload'],
  ['download', 'downloadFile', 'stopDownload'],
])('a stalled %s times out and is stopped', async (method, startMethod, stopMethod) => {
  jest.useFakeTimers();
  fileSystemModule[startMethod].mockReturnValue(new Promise(() => {}));
  const result = files[method](transfer).catch((error) => error.message);
  await jest.runAllTimersAsync();
  expect(await result).toMatch('timed out');
  const [{ jobId }] = fileSystemModule[startMethod].mock.lastCall;
  expect(fileSystemModule[stopMethod]).toHaveBeenCalledWith(jobId);
});
