import type { PhotoPicker, PhotoPickResult } from '../../src/platform/services';

export class FakePhotoPicker implements PhotoPicker {
  nextResult: PhotoPickResult = { status: 'cancelled' };

  async pickPhoto(): Promise<PhotoPickResult> {
    return this.nextResult;
  }
}
