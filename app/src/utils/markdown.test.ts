import { describe, expect, it } from 'vitest';
import { parseMarkdown, plainText } from './markdown';

const inline = (body) => parseMarkdown(body).flatMap((token) => token.children ?? []);
const addresses = (body) =>
  inline(body)
    .filter(({ type }) => type === 'link_open')
    .map((token) => token.attrGet('href'));

describe('parseMarkdown', () => {
  it('shows an image as a link, written either way', () => {
    const body = '![chart](https://a.test/1.png) ![][b]\n\n[b]: https://a.test/2.png';
    expect(addresses(body)).toEqual(['https://a.test/1.png', 'https://a.test/2.png']);
    expect(plainText(body)).toBe('chart https://a.test/2.png');
  });

  it('keeps the outer link of a linked image', () => {
    expect(addresses('[![x](https://a.test/1.png)](https://a.test/)')).toEqual(['https://a.test/']);
  });

  it.each([
    'javascript:alert(1)',
    'tel:123',
    'meetings://join',
    '/rooms/new',
    'data:image/png;base64,AA',
  ])('makes no link to %s', (address) => expect(addresses(`[x](${address})`)).toEqual([]));

  it('leaves HTML, quotes and dashes as typed', () => {
    const body = '<img src=x> "quoted" -- (c)';
    expect(plainText(body)).toBe(body);
  });

  it('bolds next to Chinese punctuation', () => {
    expect(inline('**重要：**内容').map(({ type }) => type)).toContain('strong_open');
  });

  it.each([
    ['deep emphasis', `${'*'.repeat(3999)}a${'*'.repeat(3999)}`],
    ['deep quotes', `${'>'.repeat(50)} a`],
    ['a wide table', `${'|a'.repeat(900)}\n${'|-'.repeat(900)}\n${'x\n'.repeat(50)}`],
    ['only a link definition', '[a]: https://a.test/'],
  ])('gives up on %s', (_kind, body) => expect(parseMarkdown(body)).toBeNull());

  it('keeps a list nested three deep', () => {
    expect(parseMarkdown('- a\n  - b\n    - **c**')).not.toBeNull();
  });
});
