import type { Result } from '../utils/result';

export type PhotoSource = 'camera' | 'library';
export type PhotoPickResult = Result<string, 'cancelled' | 'camera_refused'>;

export interface PhotoPicker {
  /** Returns the temporary URI of a photo that the user cropped to a square. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}
