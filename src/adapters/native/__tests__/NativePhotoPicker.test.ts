import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { NativePhotoPicker } from '../NativePhotoPicker';

jest.mock('expo-image-picker');

const picker = new NativePhotoPicker();

describe.each([
  ['camera', launchCameraAsync],
  ['library', launchImageLibraryAsync],
])('%s', (source, launchPicker) => {
  beforeEach(() => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: source === 'camera' });
    launchPicker.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///photo.jpg' }] });
  });

  it('returns the URI of the photo', async () => {
    expect(await picker.pickPhoto(source)).toEqual({ ok: true, value: 'file:///photo.jpg' });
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
