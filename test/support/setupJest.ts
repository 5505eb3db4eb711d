import { setUpTests } from 'react-native-reanimated';
import { setFontScale } from './screens/fontScale';
import { TEST_START_MS } from './testTime';

jest.mock('@lodev09/react-native-true-sheet', () =>
  jest.requireActual('@lodev09/react-native-true-sheet/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_START_MS });
  // React Native's preset reports 2, which would select every large-text layout.
  setFontScale(1);
});
