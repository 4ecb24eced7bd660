import { getMockContext } from 'expo-router/testing-library';
import { isTaskDefined } from 'expo-task-manager';
import { AppRegistry, Platform } from 'react-native';

// Connects to Metro when it is imported.
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

/** The native modules that jest-expo mocks incompletely or not at all. */
const NATIVE_MODULES = {
  ExpoWidgets: {},
  ExpoNotificationsHandlerModule: {},
  ExpoAudio: { AudioPlayer: class {}, AudioRecorder: class {} },
  ...(Platform.OS === 'android' && {
    ExpoNotificationChannelManager: {},
    ExpoNotificationChannelGroupManager: {},
    CountdownNotification: {},
    FoldingFeature: { getFoldingFeature: () => null },
  }),
};

const routeContext = getMockContext('./app');

beforeAll(() => {
  // jest-expo poses as Expo Go, which expo-notifications warns about.
  jest.spyOn(console, 'warn').mockImplementation();
  Object.assign(globalThis.expo.modules, NATIVE_MODULES);
  // Only Metro has `require.context`. Every module's `require` inherits from this prototype.
  const requirePrototype = Object.getPrototypeOf(require);
  requirePrototype.context = () => routeContext;
  try {
    jest.requireActual('@/index');
  } finally {
    delete requirePrototype.context;
  }
});

test('the entry point registers the root component', () => {
  expect(AppRegistry.getAppKeys()).toContain('main');
});

test('the entry point defines the recovery task without mounting a component', () => {
  expect(isTaskDefined('session-recovery')).toBe(true);
});

test.each(routeContext.keys())('the route file %s loads', (routeKey) => {
  expect(Object.values(routeContext(routeKey))).toContainEqual(expect.any(Function));
});
