import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanup, configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

configure({ asyncUtilTimeout: 20_000 });

// The default cleanup yields to the event loop first, where the app's timers would update it outside `act`.
afterEach(async () => {
  await cleanup();
  jest.useRealTimers();
  // Toasts and their timers are in a module-level store, which outlives the app.
  jest.requireActual('sonner-native').toast.dismiss();
});

// SWR's deduplication, slow-load and retry timeouts cannot be cancelled, and Jest's Node environment does not clear
// a file's timeouts as jsdom does. Left running, they keep the worker from exiting.
const timeouts = new Set<ReturnType<typeof setTimeout>>();
globalThis.setTimeout = new Proxy(setTimeout, {
  apply: (target, _, args) => {
    const timeout = Reflect.apply(target, undefined, args);
    timeouts.add(timeout);
    return timeout;
  },
});
afterAll(() => timeouts.forEach(clearTimeout));

// The preset's `jest.fn` would record each of React's calls, several for every component that renders.
performance.now = Date.now;

// React Native's `window` has no events, and SWR and msw both listen to it.
Object.assign(window, { addEventListener: () => undefined, removeEventListener: () => undefined });

// What follows stands in for native code, which jest cannot run.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({ seekTo: jest.fn(), play: jest.fn() })),
}));
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidAudioUsage: {},
  AndroidImportance: {},
  PermissionStatus: { GRANTED: 'granted' },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: false, status: 'undetermined', canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true, status: 'granted' })),
  getExpoPushTokenAsync: jest.fn(async () => ({ type: 'expo', data: 'ExponentPushToken[test]' })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock('expo-camera', () => ({
  CameraView: jest.fn(() => null),
  useCameraPermissions: jest.fn(() => [{ granted: true }, jest.fn(), jest.fn()]),
}));

// The feed stays silent here. Browser tests cover it against the real server.
jest.mock('partysocket/ws', () => jest.fn(() => ({ close: jest.fn(), reconnect: jest.fn() })));

// sonner-native draws a Reanimated warning with every toast.
jest.requireActual('react-native-reanimated').configureReanimatedLogger({ level: 2 });
