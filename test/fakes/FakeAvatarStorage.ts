import type { AvatarStorage } from '../../src/adapters/AvatarStorage';

export class FakeAvatarStorage implements AvatarStorage {
  urisByFileName: Record<string, string> = {};

  constructor(private readonly createUuid: () => string) {}

  async savePhoto(sourceUri: string): Promise<string> {
    const fileName = `${this.createUuid()}.jpg`;
    this.urisByFileName[fileName] = sourceUri;
    return fileName;
  }

  async deletePhoto(fileName: string): Promise<void> {
    delete this.urisByFileName[fileName];
  }

  getPhotoUri(fileName: string): string {
    return this.urisByFileName[fileName] ?? `file:///missing/${fileName}`;
  }
}
