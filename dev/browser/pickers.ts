import { Buffer } from 'buffer';
import { MAX_PHOTO_DIMENSION } from '../../src/domain/limits';
import type { Files, PhotoPicker } from '../../src/platform/services';
import { appendBlobToForm } from '../fakes/FakeFiles';

function chooseFile(accept: string): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const file = await chooseFile('image/*');
    if (!file) {
      return { status: 'cancelled' };
    }
    const image = await createImageBitmap(file);
    const scale = Math.min(1, MAX_PHOTO_DIMENSION / Math.max(image.width, image.height));
    const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
    return { status: 'picked', base64: Buffer.from(await blob.arrayBuffer()).toString('base64') };
  },
};

export const files: Files = {
  appendToForm: appendBlobToForm,
  async pickCsvFile(maxByteCount) {
    const file = await chooseFile('.csv,.tsv,.txt');
    if (!file) {
      return { status: 'cancelled' };
    }
    if (file.size > maxByteCount) {
      return { status: 'tooLarge' };
    }
    const base64 = Buffer.from(await file.arrayBuffer()).toString('base64');
    return { status: 'picked', file: { name: file.name, mimeType: 'text/csv', base64 } };
  },
};
