import { cleanup } from '@testing-library/react-native';
import { configureGlobal } from 'fast-check';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configureGlobal({ seed: 20270111 });

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList 2.0.2's own Jest setup refers to an export that the package does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// @react-navigation/stack reads the deprecated InteractionManager, which warns in every suite.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({ __esModule: true, default() {} }));

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date('2027-01-11T12:00:00Z'),
    doNotFake: ['queueMicrotask', 'nextTick', 'performance'],
  });
});

afterEach(() => {
  cleanup();
  // Reanimated unregisters the frame callback of an unmounted screen in a timer.
  jest.runOnlyPendingTimers();
  jest.clearAllMocks();
});
