import { expect, test } from 'vitest';
import { parseServerUrl } from './serverUrl';

test.each([
  ['meet.example.test', 'https://meet.example.test'],
  [' Meet.Example.test:8443/ \n', 'https://meet.example.test:8443'],
  ['http://meet.example.test/', 'http://meet.example.test'],
  ['https://meet.example.test/join#ABCD-EFGH', 'https://meet.example.test'],
  ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['１９２.１６８.１.２０：３０００', 'http://192.168.1.20:3000'],
  ['localhost:3000/', 'http://localhost:3000'],
  ['studio.local:3000', 'http://studio.local:3000'],
  ['', null],
  ['two words', null],
  ['host@example.test', null],
  ['ftp://example.test', null],
  ['http://', null],
])('%j is the address %j', (typed, expected) => {
  expect(parseServerUrl(typed)).toBe(expected);
});
