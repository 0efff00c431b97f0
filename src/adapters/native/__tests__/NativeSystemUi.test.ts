import { File } from 'expo-file-system';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openURL } from 'expo-linking';
import { getCalendars } from 'expo-localization';
import { shareAsync } from 'expo-sharing';
import { Appearance, Platform, Share } from 'react-native';

import { FakeLogger } from '../../../../test/fakes/FakeLogger';
import { NativeSystemUi } from '../NativeSystemUi';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-linking');
jest.mock('expo-localization');
jest.mock('expo-sharing');

const GPX_FILE = { fileName: 'Keys.gpx', mimeType: 'application/gpx+xml', content: '<gpx/>' };
const systemUi = new NativeSystemUi(new FakeLogger());

function getSharedFile() {
  const [uri] = shareAsync.mock.lastCall;
  return new File(uri);
}

it.each([
  [
    { uses24hourClock: true, firstWeekday: 2 },
    { uses24HourClock: true, firstWeekdayIndex: 1 },
  ],
  [
    { uses24hourClock: null, firstWeekday: null },
    { uses24HourClock: false, firstWeekdayIndex: 0 },
  ],
])('reads the calendar %j', (calendar, expectedPreferences) => {
  getCalendars.mockReturnValue([calendar]);

  expect(systemUi.getCalendarPreferences()).toEqual(expectedPreferences);
});

it.each([
  ['warmer', 'heavy', impactAsync],
  ['colder', 'error', notificationAsync],
  ['success', 'success', notificationAsync],
])('plays %s as the %s haptic', (pattern, expectedStyle, playFeedback) => {
  playFeedback.mockResolvedValue();

  systemUi.playHaptic(pattern);

  expect(playFeedback).toHaveBeenLastCalledWith(expectedStyle);
});

it('keeps the screen awake while another caller still needs it', () => {
  const activeTags = new Set();
  activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
  const releaseFirstLock = systemUi.keepScreenAwake();
  systemUi.keepScreenAwake();

  releaseFirstLock();

  expect(activeTags.size).toBe(1);
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('sets the appearance %s as the colour scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  systemUi.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

it('keeps URL syntax in the label out of the directions URL', async () => {
  await systemUi.openDirections({ lat: 51.5, lon: 1e-7 }, 'A&q=(#1) 🔑');

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=51.500000,0.000000&q=A%26q%3D(%231)%20%F0%9F%94%91',
      android: 'geo:0,0?q=51.500000,0.000000(A%26q%3D%231%20%F0%9F%94%91)',
    }),
  );
});

it('shares text', async () => {
  const shareContent = jest.spyOn(Share, 'share').mockResolvedValue({});

  await systemUi.shareText('Keys: Mill Lane');

  expect(shareContent).toHaveBeenCalledWith({ message: 'Keys: Mill Lane' });
});

describe('shareFile', () => {
  it('shares a file that holds the content', async () => {
    await systemUi.shareFile(GPX_FILE);

    expect(getSharedFile().textSync()).toBe('<gpx/>');
  });

  it('replaces path syntax in the file name', async () => {
    await systemUi.shareFile({ ...GPX_FILE, fileName: 'Car/Van#2.gpx' });

    expect(getSharedFile().uri).toBe('file:///mock/cache/temporary/Car_Van_2.gpx');
  });
});
