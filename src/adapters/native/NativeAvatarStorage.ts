import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { AvatarStorage } from '../AvatarStorage';

const MAX_PHOTO_SIZE_PX = 512;
const JPEG_QUALITY = 0.85;

/** Returns the temporary URI of the downscaled centre square. A picker's crop can be inexact. */
async function renderSquarePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const { width, height } = await context.renderAsync();
  const sizePx = Math.min(width, height);
  const image = await context
    .crop({
      originX: Math.floor((width - sizePx) / 2),
      originY: Math.floor((height - sizePx) / 2),
      width: sizePx,
      height: sizePx,
    })
    .resize({ width: Math.min(sizePx, MAX_PHOTO_SIZE_PX) })
    .renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

export class NativeAvatarStorage implements AvatarStorage {
  private readonly directory = new Directory(Paths.document, 'avatars');

  async savePhoto(sourceUri: string): Promise<string> {
    const temporaryFile = new File(await renderSquarePhoto(sourceUri));
    const fileName = `${randomUUID()}.jpg`;
    this.directory.create({ idempotent: true });
    await temporaryFile.move(new File(this.directory, fileName));
    return fileName;
  }

  async deletePhoto(fileName: string): Promise<void> {
    const file = new File(this.directory, fileName);
    if (file.exists) file.delete();
  }

  getPhotoUri(fileName: string): string {
    return new File(this.directory, fileName).uri;
  }
}
