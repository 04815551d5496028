import { AppState } from 'react-native';
import { defaultServerUrl } from './defaultServerUrl';
import { device } from './device';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { hostUri: '192.168.1.20:8081' } },
}));

test('in development, the server is on the computer that serves the bundle', () => {
  expect(defaultServerUrl()).toBe('http://192.168.1.20:3000');
});

test('a system sheet over the app does not count as leaving it', () => {
  const listen = jest.spyOn(AppState, 'addEventListener');
  const signals = [];
  device.onSignal((signal) => signals.push(signal));
  const [, onChange] = listen.mock.calls.at(-1);
  ['inactive', 'background', 'active'].forEach(onChange);
  expect(signals).toEqual(['background', 'foreground']);
});
