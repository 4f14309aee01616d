import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import * as RNFS from 'react-native-fs';
import type { Files } from '../services';
import { convertFileUriToPath, deletePath } from './fileSystem';

// Mail apps and file providers label CSV files with any of these types.
const CSV_FILE_TYPES = [types.csv, types.plainText, types.xls].flat();

export const files: Files = {
  async pickCsvFile(maxByteCount) {
    const document = await pickCsvDocument();
    if (!document) {
      return { status: 'cancelled' };
    }
    if (document.size !== null && document.size > maxByteCount) {
      return { status: 'tooLarge' };
    }
    const name = document.name ?? 'import.csv';
    const base64 = await readDocument(document.uri, name);
    return { status: 'picked', file: { name, mimeType: 'text/csv', base64 } };
  },

  appendToForm(form, fieldName, { name, mimeType, base64 }) {
    form.append(fieldName, { uri: `data:${mimeType};base64,${base64}`, name, type: mimeType });
  },
};

async function pickCsvDocument(): Promise<DocumentPickerResponse | null> {
  try {
    const [document] = await pick({ type: CSV_FILE_TYPES });
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** The picked URI may belong to a cloud provider, so the document is copied before it is read. */
async function readDocument(uri: string, fileName: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const path = convertFileUriToPath(copy.localUri);
  try {
    return await RNFS.readFile(path, 'base64');
  } finally {
    await deletePath(path);
  }
}
