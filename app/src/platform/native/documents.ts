import { readFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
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

export const documents: Documents = {
  async pickCsvFiles() {
    try {
      const pickedFiles = await pick({ type: CSV_TYPES, allowMultiSelection: true });
      // An Android document provider may omit the name and the size.
      return pickedFiles.map(({ name, size, uri }) => ({
        name: name ?? '',
        sizeBytes: size ?? 0,
        readText: () => readFile(toReadablePath(uri), 'utf8'),
      }));
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
      throw error;
    }
  },
};
