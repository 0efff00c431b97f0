import { File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';

import type { PhotoPicker, PhotoPickResult, PhotoSource } from '../PhotoPicker';
import { createTemporaryFile } from './temporaryFiles';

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
    if (!asset) return { ok: false, code: 'cancelled' };
    const pickedFile = new File(asset.uri);
    const temporaryFile = createTemporaryFile(pickedFile.name);
    await pickedFile.move(temporaryFile);
    return { ok: true, value: temporaryFile.uri };
  }
}
