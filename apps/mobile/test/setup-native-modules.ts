import 'react-native-gesture-handler/jestSetup';

// Each library's own Jest module replaces its native code.
jest.mock('react-native-keyboard-controller', (): unknown =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', (): unknown =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
