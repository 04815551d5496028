import { expect, it } from 'vitest';
import { handOverLink, readSecretLink } from './secretLink';

it('reads the server and code of a hand-over to the phone app', () => {
  expect(readSecretLink(handOverLink('http://rooms.test:3000', 'AB-CD'))).toEqual({
    kind: 'join',
    secret: 'AB-CD',
    server: 'http://rooms.test:3000',
  });
});

it('never takes a server from a web address', () => {
  const link = readSecretLink('https://rooms.test/sign-in?server=https://other.test#token');
  expect(link).toEqual({ kind: 'sign-in', secret: 'token', server: null });
});

it('finds nothing in an ordinary address', () => {
  expect(readSecretLink('https://rooms.test/rooms/1#top')).toBeNull();
});
