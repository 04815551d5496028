import { expect, it } from 'vitest';
import { filledItems, readMinutes } from './agendaDraft';

it.each([
  ['', null],
  [' 15 ', 15],
  ['１５', 15],
  ['15 min', 15],
  ['15分钟', 15],
  ['240', 240],
  ['0', NaN],
  ['241', NaN],
  ['1.5', NaN],
  ['1h', NaN],
])('reads the duration %j as %s', (typed, minutes) => expect(readMinutes(typed)).toBe(minutes));

it('drops untouched new rows, but not a saved item whose title was erased', () => {
  const erased = { key: 'a', id: 'a', title: '', minutes: '' };
  const untouched = { key: 'b', title: ' ', minutes: '' };
  expect(filledItems([erased, untouched])).toEqual([erased]);
  expect(filledItems([untouched])).toEqual([untouched]);
});
