import { system } from '../../testing/phone/system';
import { defaultServerUrl } from './defaultServerUrl';
import { device } from './device';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { hostUri: '192.168.1.20:8081' } },
}));

test('in development, the server is on the computer that serves the bundle', () => {
  expect(defaultServerUrl()).toBe('http://192.168.1.20:3000');
});

function hearSignals() {
  const signals = [];
  system.reset({});
  device.onSignal((signal) => signals.push(signal));
  return signals;
}

test('a system sheet over the app does not count as leaving it', () => {
  const signals = hearSignals();
  ['inactive', 'background', 'active'].forEach(system.moveApp);
  expect(signals).toEqual(['background', 'foreground']);
});

test('only a change of network is a signal', () => {
  const signals = hearSignals();
  ['WIFI', 'WIFI', 'CELLULAR', 'NONE', 'NONE', 'WIFI'].forEach(system.changeNetwork);
  expect(signals).toEqual(['online', 'online', 'offline', 'online']);
});
