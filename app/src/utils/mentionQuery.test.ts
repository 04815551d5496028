import { expect, it } from 'vitest';
import { completesTo, readMentionQuery } from './mentionQuery';

it.each([
  ['@', ''],
  ['Ask @Planner B', 'Planner B'],
  ['请＠小', '小'],
  ['me@example', null],
  ['meet @ noon', null],
])('reads the name being typed in %j', (text, query) => expect(readMentionQuery(text)).toBe(query));

it('completes from the start of any word, until the name is whole', () => {
  const matches = ['', 'pl', 'BO', 'anner', 'planner bot'].map((query) =>
    completesTo(query, 'Planner Bot'),
  );
  expect(matches).toEqual([true, true, true, false, false]);
});
