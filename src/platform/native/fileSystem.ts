import * as RNFS from 'react-native-fs';

/** Deletes a file, or a directory with its contents. RNFS.unlink alone rejects a missing path. */
export async function deletePath(path: string): Promise<void> {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

export function convertFileUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace('file://', ''));
}
