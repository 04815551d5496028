// Stand-ins for the libraries' native halves, their makers' own wherever they ship one.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-notifications', () => {
  const permission = async () => ({ granted: false, canAskAgain: true, status: 'undetermined' });
  const subscribe = () => ({ remove: () => undefined });
  return {
    AndroidImportance: { DEFAULT: 5, HIGH: 6 },
    addNotificationResponseReceivedListener: jest.fn(subscribe),
    addPushTokenListener: jest.fn(subscribe),
    clearLastNotificationResponse: jest.fn(),
    getDevicePushTokenAsync: jest.fn(async () => ({ type: 'ios', data: 'device-token' })),
    getLastNotificationResponse: jest.fn(() => null),
    getPermissionsAsync: jest.fn(permission),
    requestPermissionsAsync: jest.fn(permission),
    setNotificationChannelAsync: jest.fn(async () => null),
    setNotificationHandler: jest.fn(),
    useLastNotificationResponse: jest.fn(() => null),
  };
});

// Hermes has neither, so the app must bring its own or do without.
Reflect.deleteProperty(Intl, 'PluralRules');
Reflect.deleteProperty(Intl, 'RelativeTimeFormat');
