import { configure, fireEvent } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

// The only module mocks are those that the libraries' makers supply.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configure({ asyncUtilTimeout: 40_000 });

// On a phone every press has an event. This is a screen reader's, which has no place on the screen.
fireEvent.press = (element, event = { nativeEvent: {} }) => fireEvent(element, 'press', event);

function hide(level, noise) {
  const log = console[level];
  console[level] = (...details) => noise.test(String(details[0])) || log(...details);
}

// The emulators answer in their own time, outside `act`, and React would warn of each answer.
hide('error', /not wrapped in act|not configured to support act/);
// The bottom sheet passes Reanimated lists that only browsers need, and finds no native view here.
hide('warn', /Dependencies should only be used on the web|scrollable node handle/);
