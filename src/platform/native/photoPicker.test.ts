import { type Asset, launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request, RESULTS } from 'react-native-permissions';
import { storedFiles } from '../../../test/fakeReactNativeFs';
import { photoPicker } from './photoPicker';

jest.mock('react-native-fs', () => jest.requireActual('../../../test/fakeReactNativeFs'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

beforeEach(() => storedFiles.clear());

function stubLibraryPhoto(overrides: Asset = {}) {
  storedFiles.set('/caches/photo.jpg', 'cGhvdG8=');
  const asset = { uri: 'file:///caches/photo.jpg', base64: 'cGhvdG8=', width: 1280, height: 960 };
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ ...asset, ...overrides }] });
}

test('resolves the bytes of the chosen photo', async () => {
  stubLibraryPhoto();

  expect(await photoPicker.pickPhoto('library')).toEqual({ status: 'picked', base64: 'cGhvdG8=' });
});

test('deletes the unencrypted temporary file', async () => {
  stubLibraryPhoto();

  await photoPicker.pickPhoto('library');

  expect(storedFiles.size).toBe(0);
});

test("deletes Android's unreported copy and no other cached file", async () => {
  stubLibraryPhoto();
  storedFiles.set('/caches/rn_image_picker_lib_temp_1.jpg', 'cGhvdG8=');
  storedFiles.set('/caches/members.csv', 'QW5h');

  await photoPicker.pickPhoto('library');

  expect([...storedFiles.keys()]).toEqual(['/caches/members.csv']);
});

test('refuses a photo that the picker failed to resize', async () => {
  stubLibraryPhoto({ width: 3000, height: 4000 });

  expect(await photoPicker.pickPhoto('library')).toEqual({ status: 'tooLarge' });
});

test('reports a camera that iOS has denied', async () => {
  jest.mocked(request).mockResolvedValueOnce(RESULTS.BLOCKED);

  expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' as const }, 'denied'],
  [{ errorCode: 'camera_unavailable' as const }, 'unavailable'],
  [{ errorCode: 'others' as const }, 'failed'],
  [{ assets: [] }, 'failed'],
])('reports the response %j as %s', async (response, expectedStatus) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await photoPicker.pickPhoto('camera')).toEqual({ status: expectedStatus });
});
