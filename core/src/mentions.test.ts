import { expect, it } from 'vitest';
import { findMentions } from './mentions';

it.each([
  ['Why, @planner bot?', ['Planner Bot']],
  ['@Planner and @Bo', ['Planner', 'Bo']],
  ['@Bot', []],
  ['write to me@bo.example', []],
  ['请＠小王看一下', ['小王']],
  ['@Bo你好', ['Bo']],
])('finds whom %j mentions', (body, expected) => {
  const mentions = findMentions(body, ['Bo', 'Planner', 'Planner Bot', '小王']);
  expect(mentions.map(({ name }) => name)).toEqual(expected);
});
