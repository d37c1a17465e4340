import { readFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { Documents } from '../files';
import { toReadablePath } from './fileUri';

/** Android filters by the type that the file's source reported, which is often one of these. */
const ANDROID_CSV_ALIASES = [
  'application/csv',
  'application/octet-stream',
  'application/vnd.ms-excel',
];
const CSV_TYPES = [
  types.csv,
  types.plainText,
  Platform.OS === 'android' ? ANDROID_CSV_ALIASES : [],
].flat();

/** `stat` needs a file path. The copy is streamed natively, so a huge file is never in memory. */
async function measureSizeBytes(uri: string): Promise<number> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import.csv' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  const path = toReadablePath(copy.localUri);
  const { size } = await stat(path).finally(() => unlink(path));
  return size;
}

export const documents: Documents = {
  async pickCsvFiles() {
    try {
      const pickedFiles = await pick({ type: CSV_TYPES, allowMultiSelection: true });
      // An Android document provider may omit the name and the size.
      return await Promise.all(
        pickedFiles.map(async ({ name, size, uri }) => ({
          name: name ?? '',
          sizeBytes: size || (Platform.OS === 'android' ? await measureSizeBytes(uri) : 0),
          readText: () => readFile(toReadablePath(uri), 'utf8'),
        })),
      );
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
      throw error;
    }
  },
};
