import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { NativeAvatarStorage } from '../NativeAvatarStorage';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///photo.jpg';
const storage = new NativeAvatarStorage();

function mockSourceImage(width = 800, height = 800) {
  const saveAsync = async () => {
    const file = new File(Paths.cache, 'rendered.jpg');
    file.write('pixels');
    return { uri: file.uri };
  };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ width, height, saveAsync }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

it('stores the photo under the returned file name', async () => {
  mockSourceImage();

  const fileName = await storage.savePhoto(SOURCE_URI);

  expect(new File(Paths.document, 'avatars', fileName).textSync()).toBe('pixels');
});

it('crops an uncropped photo to its centre square', async () => {
  const { crop } = mockSourceImage(4001, 3000);

  await storage.savePhoto(SOURCE_URI);

  expect(crop).toHaveBeenCalledWith({ originX: 500, originY: 0, width: 3000, height: 3000 });
});

it.each([
  [3000, 512],
  [200, 200],
])('stores a photo of %d px at %d px', async (sizePx, width) => {
  const { resize } = mockSourceImage(sizePx, sizePx);

  await storage.savePhoto(SOURCE_URI);

  expect(resize).toHaveBeenCalledWith({ width });
});

it('resolves a file name against the current document directory', () => {
  expect(storage.getPhotoUri('keys.jpg')).toBe('file:///mock/document/avatars/keys.jpg');
});

it('deletes a stored photo', async () => {
  mockSourceImage();
  const fileName = await storage.savePhoto(SOURCE_URI);

  await storage.deletePhoto(fileName);

  expect(new File(storage.getPhotoUri(fileName)).exists).toBe(false);
});

it('ignores the deletion of a missing photo', async () => {
  await expect(storage.deletePhoto('missing.jpg')).resolves.toBeUndefined();
});
