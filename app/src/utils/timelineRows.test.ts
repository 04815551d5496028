import { expect, test } from 'vitest';
import { asMessage, timelineRows } from './timelineRows';

const on = (...times: string[]) =>
  times.map((createdAt) =>
    asMessage({ localId: createdAt, roomId: 'room', body: 'Text', createdAt }, 'me'),
  );

const dayStarts = (messages, hasEarlier) =>
  timelineRows(messages, hasEarlier, null).map(({ startsDay }) => startsDay);

test('a day line comes before the first message of each local day', () => {
  const messages = on('2027-03-05T09:00', '2027-03-05T23:59', '2027-03-06T00:01');
  expect(dayStarts(messages, false)).toEqual([true, false, true]);
});

test('the first loaded message starts no day while earlier ones may share it', () => {
  expect(dayStarts(on('2027-03-05T09:00'), true)).toEqual([false]);
});

test('a message queued by a slow clock does not go back a day', () => {
  expect(dayStarts(on('2027-03-06T00:01', '2027-03-05T23:55'), true)).toEqual([false, false]);
});
