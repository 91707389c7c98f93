jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// expo-sqlite has no mock, and expo-crypto's gives no ids. Each opening is a new, empty database.
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: () => require('@/src/libs/platform/testing').openMemoryDatabase(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
// The router's tests run on fake timers, which would not wait for SQLite's WebAssembly to load.
beforeAll(() => require('expo-sqlite').openDatabaseAsync());
// The web view has no mock either, and throws on import without its native half.
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));
// React Native has this, and its Jest preset does not.
globalThis.requestIdleCallback = (callback) => setTimeout(callback, 0);
