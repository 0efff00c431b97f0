import type { PhotoPicker, PhotoPickResult } from '../../src/adapters/PhotoPicker';

export class FakePhotoPicker implements PhotoPicker {
  result: PhotoPickResult = { ok: true, value: 'file:///cache/cropped-photo.jpg' };

  async pickPhoto(): Promise<PhotoPickResult> {
    return this.result;
  }
}
