// Only what needs a device is replaced here: the app, its adapters and the libraries' JavaScript run as shipped.
import 'react-native-gesture-handler/jestSetup';
import { NativeModules } from 'react-native';

for (const name of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker'])
  NativeModules[name] = { open: jest.fn() };

NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: 36,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancelTriggerNotifications: jest.fn(async () => {}),
  createChannel: async () => {},
  createTriggerNotification: jest.fn(async () => {}),
  getInitialNotification: jest.fn(async () => null),
  getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
  requestPermission: jest.fn(),
};

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@/routes', () => ({
  routes: require('expo-router/internal/testing').requireContext(require('node:path').resolve('app')),
}));

jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: async () => ({ addMessageListener: jest.fn() }) }));
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return { ...actual, __esModule: true, default: { executionEnvironment: 'bare', expoConfig: { scheme: 'tintkeep' } } };
});
jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (name, text) => require('node:crypto').hash(name, text),
}));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo-secure-store', () => {
  const kept = new Map();
  return {
    getItemAsync: async (name) => kept.get(name) ?? null,
    setItemAsync: async (name, value) => void kept.set(name, value),
    deleteItemAsync: async (name) => void kept.delete(name),
  };
});
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
  AppleAuthenticationButton: 'AppleButton',
}));
jest.mock('react-native-nitro-google-signin', () => ({
  GOOGLE_SIGN_IN_BUTTON_WIDTH: { wide: 312 },
  GoogleSignInButton: 'GoogleButton',
  GoogleOneTapSignIn: {
    configure: jest.fn(),
    checkPlayServices: jest.fn(),
    signOut: async () => {},
    presentExplicitSignIn: jest.fn(),
  },
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock('../../node_modules/expo-screen-capture/build/ExpoScreenCapture', () => ({
  preventScreenCapture: jest.fn(),
  allowScreenCapture: jest.fn(),
  enableAppSwitcherProtection: jest.fn(),
  disableAppSwitcherProtection: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-contacts', () => ({ requestPermissionsAsync: jest.fn(), Contact: { create: jest.fn() } }));
jest.mock('expo-contacts/legacy', () => ({ presentContactPickerAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

jest.mock('../../node_modules/expo-sqlite/build/ExpoSQLite', () => {
  const { sqliteDriver } = require('../support/sqlite');
  class NativeDatabase {
    driver = sqliteDriver();
    initAsync = async () => {};
    execAsync = this.driver.execute;
    closeAsync = this.driver.close;
    prepareAsync = async (statement, source) => Object.assign(statement, { source });
  }
  class NativeStatement {
    async runAsync(database, params) {
      const [firstRowValues = [], ...rest] = await database.driver.query(this.source, Object.values(params));
      this.getAllAsync = async () => rest;
      return { firstRowValues };
    }
    getColumnNamesAsync = async () => [];
    finalizeAsync = async () => {};
  }
  return {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: '/',
    ensureDatabasePathExistsAsync: async () => {},
  };
});
