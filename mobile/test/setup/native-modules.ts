jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

jest.mock('expo-localization', () => {
  const { phone } = require('./phone');
  return {
    getCalendars: () => [{ timeZone: 'America/New_York' }],
    getLocales: () => [{ languageTag: `en-${phone.region}`, regionCode: phone.region }],
  };
});

jest.mock('expo-secure-store', () => {
  const { keychain } = require('./phone').phone;
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-notifications', () => {
  const { phone } = require('./phone');
  const permission = async () => ({ granted: phone.allowsNotifications });
  return {
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler: () => undefined,
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: permission,
    requestPermissionsAsync: jest.fn(permission),
    scheduleNotificationAsync: async (request) => phone.notifications.push(request),
    dismissAllNotificationsAsync: async () => void (phone.notifications = []),
    useLastNotificationResponse: () => phone.useLastTap().response,
    clearLastNotificationResponse: () => phone.useLastTap.setState({ response: null }),
  };
});

// Real files, in a temporary folder. As on a phone, creating what exists or deleting what does not is an error.
jest.mock('expo-file-system', () => {
  const fs = require('node:fs');
  const pathOf = (parts) => parts.map((part) => part.uri ?? part).join('/');
  return {
    Paths: { cache: require('./phone').phone.cacheFolder },
    Directory: class {
      constructor(...parts) {
        this.uri = pathOf(parts);
      }
      get exists() {
        return fs.existsSync(this.uri);
      }
      create = () => fs.mkdirSync(this.uri);
      delete = () => fs.rmSync(this.uri, { recursive: true });
    },
    File: class extends Blob {
      constructor(...parts) {
        const uri = pathOf(parts);
        super(fs.existsSync(uri) ? [fs.readFileSync(uri)] : []);
        this.uri = uri;
      }
      move = async (target) => fs.renameSync(this.uri, target.uri);
    },
  };
});

for (const picker of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker'])
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${picker}`, () => ({ open: jest.fn() }));

// Not a mock: Metro gives phones this library's source, where Jest would take a build made for an older Reanimated.
jest.mock('react-native-draggable-flatlist', () => jest.requireActual('react-native-draggable-flatlist/src'));
