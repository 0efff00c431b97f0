import { File, Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { NativePhotoPicker } from '../NativePhotoPicker';
import { deleteTemporaryFiles } from '../temporaryFiles';

jest.mock('expo-image-picker');

const picker = new NativePhotoPicker();

describe.each([
  ['camera', launchCameraAsync],
  ['library', launchImageLibraryAsync],
])('%s', (source, launchPicker) => {
  beforeEach(async () => {
    await deleteTemporaryFiles();
    const pickedFile = new File(Paths.cache, 'photo.jpg');
    pickedFile.write('photo');
    requestCameraPermissionsAsync.mockResolvedValue({ granted: source === 'camera' });
    launchPicker.mockResolvedValue({ canceled: false, assets: [{ uri: pickedFile.uri }] });
  });

  it('returns the photo as a temporary file', async () => {
    expect(await picker.pickPhoto(source)).toEqual({
      ok: true,
      value: 'file:///mock/cache/temporary/photo.jpg',
    });
  });

  it('offers a square crop', async () => {
    await picker.pickPhoto(source);

    expect(launchPicker.mock.lastCall).toMatchObject([{ allowsEditing: true, aspect: [1, 1] }]);
  });

  it('reports a cancellation', async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });

    expect(await picker.pickPhoto(source)).toEqual({ ok: false, code: 'cancelled' });
  });
});

it('reports a refused camera permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await picker.pickPhoto('camera')).toEqual({ ok: false, code: 'camera_refused' });
});
