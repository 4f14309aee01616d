import { Platform } from 'react-native';
import * as RNFS from 'react-native-fs';
import {
  type Asset,
  type ErrorCode,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { MAX_PHOTO_DIMENSION } from '../../domain/limits';
import type { PhotoPicker, PhotoPickResult } from '../services';
import { convertFileUriToPath, deletePath } from './fileSystem';

// A quality below 1 re-encodes every image, which also drops its GPS data.
const OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_DIMENSION,
  maxHeight: MAX_PHOTO_DIMENSION,
  quality: 0.8,
  includeBase64: true,
  assetRepresentationMode: 'compatible',
};

const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

const ERROR_RESULTS: Record<ErrorCode, PhotoPickResult> = {
  camera_unavailable: { status: 'unavailable' },
  permission: { status: 'denied' },
  others: { status: 'failed' },
};

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'camera' && (await isCameraDenied())) {
      return { status: 'denied' };
    }
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, assets } = await launchPicker(OPTIONS);
    if (didCancel) {
      return { status: 'cancelled' };
    }
    const asset = assets?.[0];
    if (!asset?.uri) {
      return ERROR_RESULTS[errorCode ?? 'others'];
    }
    await deleteUnencryptedCopies(asset.uri);
    return convertAsset(asset);
  },
};

/**
 * Prompts on first use. On iOS the picker never checks this permission, and opens a black camera
 * without it. Android's camera app needs none.
 */
async function isCameraDenied(): Promise<boolean> {
  return Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) !== RESULTS.GRANTED;
}

/** On Android the picker also leaves a full-size copy of a library photo, which it doesn't report. */
async function deleteUnencryptedCopies(assetUri: string): Promise<void> {
  await deletePath(convertFileUriToPath(assetUri));
  for (const name of await RNFS.readdir(RNFS.CachesDirectoryPath)) {
    if (name.startsWith(ANDROID_COPY_PREFIX)) {
      await deletePath(`${RNFS.CachesDirectoryPath}/${name}`);
    }
  }
}

function convertAsset({ base64, width = 0, height = 0 }: Asset): PhotoPickResult {
  // Android returns the original image when resizing fails.
  if (Math.max(width, height) > MAX_PHOTO_DIMENSION) {
    return { status: 'tooLarge' };
  }
  return base64 ? { status: 'picked', base64 } : { status: 'failed' };
}
