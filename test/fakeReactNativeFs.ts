// An in-memory replacement for the parts of react-native-fs that the native adapters call.

/** File contents by absolute path. */
export const storedFiles = new Map<string, string>();

export const CachesDirectoryPath = '/caches';
export const DocumentDirectoryPath = '/documents';

function listFiles(path: string) {
  return [...storedFiles.keys()].filter(file => file === path || file.startsWith(`${path}/`));
}

function assertExists(path: string) {
  if (listFiles(path).length === 0) {
    throw new Error(`ENOENT: no such file or directory, ${path}`);
  }
}

export async function exists(path: string) {
  return listFiles(path).length > 0;
}

/** Directories exist only as prefixes of file paths. */
export async function mkdir() {}

export async function readdir(path: string) {
  return listFiles(path).map(file => file.slice(path.length + 1));
}

export async function readFile(path: string) {
  assertExists(path);
  return storedFiles.get(path);
}

export async function appendFile(path: string, content: string) {
  storedFiles.set(path, (storedFiles.get(path) ?? '') + content);
}

export async function unlink(path: string) {
  assertExists(path);
  listFiles(path).forEach(file => storedFiles.delete(file));
}
