import { expect, it } from 'vitest';
import { handOverLink, readSecretLink } from './secretLink';

it('reads the server and code of a hand-over to the phone app', () => {
  expect(readSecretLink(handOverLink('http://rooms.test:3000', 'AB-CD'))).toEqual({
    kind: 'join',
    secret: 'AB-CD',
    server: 'http://rooms.test:3000',
  });
});

it.each([
  ['https://rooms.test/', 'join'],
  ['https://rooms.test/', 'sign-in'],
  ['meetings://', 'sign-in'],
])('never takes a server from %s%s', (start, kind) => {
  const link = readSecretLink(`${start}${kind}?server=https://other.test#secret`);
  expect(link).toEqual({ kind, secret: 'secret', server: null });
});

it('finds nothing in an ordinary address', () => {
  expect(readSecretLink('https://rooms.test/rooms/1#top')).toBeNull();
});
