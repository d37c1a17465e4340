import { CachesDirectoryPath, mkdir, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { Sharing } from '../files';
import { removeIfExists } from './fileSystem';
import { toFileUri } from './fileUri';

/** The library's Android file provider exposes the cache directory. */
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;
const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|]/g;

export const sharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  async shareFile({ name, mimeType, content }) {
    // The receiving app may read the file after the sheet closes, so the next share removes it.
    await removeIfExists(EXPORT_DIRECTORY);
    await mkdir(EXPORT_DIRECTORY);
    const path = `${EXPORT_DIRECTORY}/${name.replace(RESERVED_FILE_NAME_CHARACTERS, '-')}`;
    await writeFile(path, content, 'utf8');
    await Share.open({ url: toFileUri(path), type: mimeType, failOnCancel: false });
  },
};
