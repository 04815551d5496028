import { expect, it } from 'vitest';
import { en } from './en';
import { zh } from './zh';

function placeholdersByKey(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? [[prefix + key, (text.match(/{{\w+}}/g) ?? []).sort()]]
      : placeholdersByKey(text, `${prefix}${key}.`),
  );
}

it('has every English text in Chinese, with the same placeholders', () => {
  const english = placeholdersByKey(en).filter(([key]) => !key.endsWith('_one'));
  expect(Object.fromEntries(placeholdersByKey(zh))).toEqual(Object.fromEntries(english));
});
