import Share from 'react-native-share';
import { storedFiles } from '../../../test/fakeReactNativeFs';
import type { ChunkedFile } from '../services';
import { shareSheet } from './shareSheet';

jest.mock('react-native-fs', () => jest.requireActual('../../../test/fakeReactNativeFs'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const file: ChunkedFile = {
  name: 'reports.csv',
  mimeType: 'text/csv',
  async writeChunks(appendChunk) {
    await appendChunk('QW5h');
    await appendChunk('QmVu');
  },
};

beforeEach(() => {
  storedFiles.clear();
  jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' });
});

test('shares a copy from the cache directory', async () => {
  await shareSheet.shareFile(file);

  expect(storedFiles.get('/caches/shared/reports.csv')).toBe('QW5hQmVu');
  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: 'file:///caches/shared/reports.csv', type: 'text/csv' }),
  );
});

test('replaces an earlier copy with the same name', async () => {
  await shareSheet.shareFile(file);

  await shareSheet.shareFile(file);

  expect(storedFiles.get('/caches/shared/reports.csv')).toBe('QW5hQmVu');
});

test('keeps a name with path characters inside the shared directory', async () => {
  await shareSheet.shareFile({ ...file, name: '../Ana / Luis #2.csv' });

  expect([...storedFiles.keys()]).toEqual(['/caches/shared/..-Ana-Luis-2.csv']);
});

test('resolves when the user dismisses the sheet', async () => {
  jest.mocked(Share.open).mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true, message: '' };
  });

  await expect(shareSheet.shareFile(file)).resolves.toBeUndefined();
});

test('rejects when the sheet fails to open', async () => {
  jest.mocked(Share.open).mockRejectedValue(new Error('not_available'));

  await expect(shareSheet.shareText('March: 12 h')).rejects.toThrow('not_available');
});

test('deletes the shared copies', async () => {
  await shareSheet.shareFile(file);

  await shareSheet.deleteSharedFiles();

  expect(storedFiles.size).toBe(0);
});

test('deleting succeeds when nothing was shared', async () => {
  await expect(shareSheet.deleteSharedFiles()).resolves.toBeUndefined();
});
