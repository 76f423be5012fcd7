import { configure } from '@testing-library/react-native';
import initSqlJs from 'sql.js';

jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

configure({ asyncUtilTimeout: 3000 });

// Compiling WebAssembly needs the real event loop, which a test with fake timers does not wait for.
beforeAll(() => initSqlJs());
