jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-crypto', () => ({ getRandomValues: (values) => require('node:crypto').randomFillSync(values) }));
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
  const { phone, unlessBroken } = require('./phone');
  const { keychain } = phone;
  return unlessBroken('keychain', {
    getItemAsync: (key) => keychain.get(key) ?? null,
    setItemAsync: (key, value) => void keychain.set(key, value),
    deleteItemAsync: (key) => void keychain.delete(key),
  });
});

jest.mock('expo-notifications', () => {
  const { phone, nativeError, unlessBroken } = require('./phone');
  const permission = () => ({ granted: phone.allowsNotifications });
  return {
    ...unlessBroken('notifications', {
      getPermissionsAsync: permission,
      requestPermissionsAsync: permission,
      scheduleNotificationAsync: (request) => phone.notifications.push(request),
      dismissAllNotificationsAsync: () => void (phone.notifications = []),
    }),
    setNotificationHandler: () => undefined,
    // As in Expo Go on Android.
    setNotificationChannelAsync: () => Promise.reject(nativeError('ERR_UNEXPECTED')),
    useLastNotificationResponse: () => phone.useLastTap().response,
    clearLastNotificationResponse: () => phone.useLastTap.setState({ response: null }),
  };
});

// Real files, in a temporary folder. As on a phone, creating what exists or deleting what does not is an error.
jest.mock('expo-file-system', () => {
  const fs = require('node:fs');
  const { phone, nativeError } = require('./phone');
  const pathOf = (parts) => parts.map((part) => part.uri ?? part).join('/');
  const isReachable = ({ uri }) => uri.startsWith(phone.cacheFolder);
  return {
    Paths: { cache: phone.cacheFolder },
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
      get exists() {
        return isReachable(this) && fs.existsSync(this.uri);
      }
      write = (content, options) => fs.writeFileSync(this.uri, content, options);
      delete() {
        if (!isReachable(this)) throw nativeError('ERR_INVALID_PERMISSION');
        fs.rmSync(this.uri);
      }
    },
  };
});

for (const picker of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker'])
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${picker}`, () => ({ open: jest.fn() }));

// Not a mock: Metro gives phones this library's source, where Jest would take a build made for an older Reanimated.
jest.mock('react-native-draggable-flatlist', () => jest.requireActual('react-native-draggable-flatlist/src'));
