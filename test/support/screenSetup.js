require('react-native-gesture-handler/jestSetup');
const { configure } = require('@testing-library/react-native');

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => btoa('a picture')) }));
jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
  getStringAsync: jest.fn(async () => ''),
}));

// A module's exports are read only, so a spy needs a copy.
jest.mock('react-native/Libraries/Utilities/Appearance', () => ({
  ...jest.requireActual('react-native/Libraries/Utilities/Appearance'),
}));

// Jest lays nothing out, so FlashList is told the size of a phone and of a row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 44 }),
}));

// Nothing is swiped or scrolled under Jest, and both of these complain without a phone's worklets and views.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => require('react-native').View);
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return { __esModule: true, ...reanimated, useScrollOffset: () => reanimated.useSharedValue(0) };
});

// A library that finds Node's Buffer expects Node's TextDecoder too, and jest-expo swaps in one for UTF-8 alone.
globalThis.TextDecoder = require('node:util').TextDecoder;

// A toast starts its timer once it has slid in, which can be after the test has ended. Here it appears at once.
require('react-native-flash-message').default.defaultProps.animated = false;

// React reads the clock for each component that it draws, and the preset's mock of it would keep every call.
performance.now = Date.now;

// An icon holds no text or role, and its SVG costs more to draw than the control around it.
jest.mock('@ui/components/Icon', () => ({ Icon: () => null }));

// React records a stack for each element, and Jest's 100 frames make that slow.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 30_000 });

// Screens talk to real sockets, whose replies arrive between a test's steps and so outside any act().
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
