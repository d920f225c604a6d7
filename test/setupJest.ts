import { format } from 'node:util';
import { cleanupAsync } from '@testing-library/react-native/pure';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
// Reanimated completes its initialization in a timer callback.
jest.runOnlyPendingTimers();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => ({
  ...require('@gorhom/bottom-sheet/mock'),
  __esModule: true,
}));

// react-native-sortables passes dependency lists, which only the web hooks
// accept, and reads the offset of a scroll view, which has no native tag here.
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return {
    ...reanimated,
    __esModule: true,
    useAnimatedReaction: (prepare, react) =>
      reanimated.useAnimatedReaction(prepare, react),
    useDerivedValue: updater => reanimated.useDerivedValue(updater),
    useScrollViewOffset: () => reanimated.useSharedValue(0),
  };
});

// Testing Library's own cleanup first yields to the event loop, where a real timer
// can update a component outside `act`.
afterEach(cleanupAsync);

const consoleMessages: string[] = [];

for (const method of ['error', 'warn'] as const) {
  const printMessage = console[method];
  console[method] = (...parameters) => {
    consoleMessages.push(`console.${method}: ${format(...parameters)}`);
    printMessage(...parameters);
  };
}

// A test that expects a message replaces the method with `jest.spyOn`.
afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected ${messages.join('\n')}`);
  }
});
