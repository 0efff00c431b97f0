export interface AvatarStorage {
  /** Stores a square, downscaled copy of `sourceUri` and returns its file name. */
  savePhoto(sourceUri: string): Promise<string>;
  deletePhoto(fileName: string): Promise<void>;
  /** The URI changes when iOS updates the app, so only `fileName` is stored. */
  getPhotoUri(fileName: string): string;
}
