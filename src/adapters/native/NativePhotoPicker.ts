import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';

import type { PhotoPicker, PhotoPickResult, PhotoSource } from '../PhotoPicker';

/** iOS always crops to a square. Android needs `aspect`. */
const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  allowsEditing: true,
  aspect: [1, 1],
};

export class NativePhotoPicker implements PhotoPicker {
  async pickPhoto(source: PhotoSource): Promise<PhotoPickResult> {
    // The system's library picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { ok: false, code: 'camera_refused' };
    }
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const [asset] = (await launchPicker(PICKER_OPTIONS)).assets ?? [];
    return asset ? { ok: true, value: asset.uri } : { ok: false, code: 'cancelled' };
  }
}
