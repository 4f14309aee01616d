import * as RNFS from 'react-native-fs';
import Share from 'react-native-share';
import type { ShareSheet } from '../services';
import { deletePath } from './fileSystem';

// The receiving app may read a file after the sheet closes, so files stay until deleteSharedFiles.
const SHARED_DIRECTORY = `${RNFS.CachesDirectoryPath}/shared`;
/** Characters that have a meaning in a path or a URL. */
const RESERVED_CHARACTERS = /[\s/\\?#%:]+/g;

export const shareSheet: ShareSheet = {
  async shareFile({ name, mimeType, writeChunks }) {
    const path = `${SHARED_DIRECTORY}/${name.replace(RESERVED_CHARACTERS, '-')}`;
    await RNFS.mkdir(SHARED_DIRECTORY);
    await deletePath(path);
    await writeChunks(base64 => RNFS.appendFile(path, base64, 'base64'));
    await Share.open({ url: encodeURI(`file://${path}`), type: mimeType, failOnCancel: false });
  },

  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },

  deleteSharedFiles: () => deletePath(SHARED_DIRECTORY),
};
