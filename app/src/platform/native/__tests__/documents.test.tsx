import { NativeModules, Platform } from 'react-native';
import { disk } from './nativeModules/fileSystem';

const pick = jest.fn();
const keepLocalCopy = jest.fn();
NativeModules.RNDocumentPicker = { pick, keepLocalCopy };
const { documents } = jest.requireActual('../documents');

const { uri, path, type } = Platform.select({
  ios: {
    uri: 'file:///inbox/%C5%81ucja%20log.csv',
    path: '/inbox/Łucja log.csv',
    type: 'public.comma-separated-values-text',
  },
  android: {
    uri: 'content://documents/primary%3Alog.csv',
    path: 'content://documents/primary%3Alog.csv',
    type: 'text/comma-separated-values',
  },
});

test('reads a picked file as UTF-8', async () => {
  disk.set(path, 'Łucja,🍼');
  pick.mockResolvedValue([{ uri, type, name: 'Łucja log.csv', size: 11 }]);
  const [document] = await documents.pickCsvFiles();
  expect(document).toMatchObject({ name: 'Łucja log.csv', sizeBytes: 11 });
  expect(await document.readText()).toBe('Łucja,🍼');
  expect(pick.mock.lastCall[0]).toMatchObject({
    allowMultiSelection: true,
    type: expect.arrayContaining([type]),
  });
});

test.each([null, 0])('only Android measures a file of reported size %s', async (size) => {
  const isAndroid = Platform.OS === 'android';
  disk.set('/cache/copy/import.csv', 'Łucja,🍼');
  pick.mockResolvedValue([{ uri, type, name: null, size }]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', sourceUri: uri, localUri: 'file:///cache/copy/import.csv' },
  ]);
  expect(await documents.pickCsvFiles()).toMatchObject([
    { name: '', sizeBytes: isAndroid ? 11 : 0 },
  ]);
  expect(disk.has('/cache/copy/import.csv')).toBe(!isAndroid);
});

test('cancelling resolves with no files', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await documents.pickCsvFiles()).toEqual([]);
});

test('any other failure rejects', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });
  await expect(documents.pickCsvFiles()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});
