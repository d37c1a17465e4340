import { NativeModules } from 'react-native';
import { disk, resetDisk } from './nativeModules/fileSystem';

const open = jest.fn(async () => ({ success: true }));
NativeModules.RNShare = { getConstants: () => ({}), isBase64File: async () => false, open };
const { sharing } = jest.requireActual('../sharing');

const file = { name: 'export.csv', mimeType: 'text/csv', content: 'Łucja,"a 🍼\nnote"' };

function getSharedPath() {
  const [{ url, urls }] = open.mock.lastCall;
  return decodeURIComponent(new URL(url ?? urls[0]).pathname);
}

beforeEach(resetDisk);

test('shares text', async () => {
  await sharing.shareText('Code: ABCD2345');
  expect(open.mock.lastCall[0].message).toBe('Code: ABCD2345');
});

test.each([
  ['Łucja #2 100%.csv', 'Łucja #2 100%.csv'],
  ['../Ada/Bo?.csv', '..-Ada-Bo-.csv'],
])('shares %s as the UTF-8 file %s', async (name, expectedName) => {
  await sharing.shareFile({ ...file, name });
  expect(getSharedPath()).toBe(`/cache/exports/${expectedName}`);
  expect(disk.get(getSharedPath())).toBe(file.content);
  expect(open.mock.lastCall[0].type).toBe('text/csv');
});

test('keeps only the latest export on disk', async () => {
  await sharing.shareFile({ ...file, name: 'earlier.csv' });
  await sharing.shareFile(file);
  expect([...disk.keys()]).toEqual(['/cache/exports/export.csv']);
});

test('cancelling is not an error', async () => {
  open.mockResolvedValueOnce({ success: false }).mockResolvedValueOnce({ success: false });
  await expect(sharing.shareText('text')).resolves.toBeUndefined();
  await expect(sharing.shareFile(file)).resolves.toBeUndefined();
});
