import 'react-native-gesture-handler/jestSetup';

import { Dimensions, Platform, ReactNativeVersion } from 'react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Android's ripple calls these view commands, which React Native's own mock omits.
jest.requireMock('react-native/Libraries/Components/View/ViewNativeComponent').Commands = {
  hotspotUpdate: jest.fn(),
  setPressed: jest.fn(),
};

// The mock reports version 1000, for which React Navigation would call a deprecated API.
const { major, minor, patch } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });

Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
