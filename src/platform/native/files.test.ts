import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { storedFiles } from '../../../test/fakeReactNativeFs';
import { files } from './files';

jest.mock('react-native-fs', () => jest.requireActual('../../../test/fakeReactNativeFs'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {},
}));

const sourceUri = 'content://documents/1';

beforeEach(() => {
  storedFiles.set('/caches/member list.csv', 'bmFtZQ==');
  (pick as jest.Mock).mockResolvedValue([{ uri: sourceUri, name: 'member list.csv', size: 4 }]);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'success', sourceUri, localUri: 'file:///caches/member%20list.csv' },
    ]);
});

test('reads a picked file whose name has a space', async () => {
  expect(await files.pickCsvFile(100)).toEqual({
    status: 'picked',
    file: { name: 'member list.csv', mimeType: 'text/csv', base64: 'bmFtZQ==' },
  });
});

test('deletes the local copy after reading it', async () => {
  await files.pickCsvFile(100);

  expect(storedFiles.size).toBe(0);
});

test('refuses a file above maxByteCount', async () => {
  expect(await files.pickCsvFile(3)).toEqual({ status: 'tooLarge' });
});

test('reports a dismissed picker as cancelled', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await files.pickCsvFile(100)).toEqual({ status: 'cancelled' });
});

test('rejects when the picker fails', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await expect(files.pickCsvFile(100)).rejects.toEqual({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
});

test('rejects when the file cannot be copied', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'error', sourceUri, copyError: 'No space left on device' }]);

  await expect(files.pickCsvFile(100)).rejects.toThrow('No space left on device');
});

test('appends a file to a form as a data URI', () => {
  const append = jest.fn();
  const file = { name: 'photo.jpg', mimeType: 'image/jpeg', base64: 'cGhvdG8=' };

  files.appendToForm({ append } as unknown as FormData, 'file', file);

  expect(append).toHaveBeenCalledWith('file', {
    uri: 'data:image/jpeg;base64,cGhvdG8=',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});
