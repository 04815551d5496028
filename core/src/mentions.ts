interface Mention {
  start: number;
  end: number;
  name: string;
}

// Scripts written without spaces have no word boundary to look for, so they aren't listed.
const WORD_CHARACTER = /[0-9A-Za-z_\u00C0-\u024F\u0370-\u052F]/;

const continuesWord = (left = '', right = ''): boolean =>
  WORD_CHARACTER.test(left) && WORD_CHARACTER.test(right);

/** Finds `@` followed by a whole name, in any case. Where names overlap, the longest wins. */
export function findMentions(body: string, names: readonly string[]): Mention[] {
  const longestFirst = [...names].sort((a, b) => b.length - a.length);
  return [...body.matchAll(/[@＠]/g)].flatMap(({ index: start }) => {
    // An e-mail address mentions nobody.
    if (WORD_CHARACTER.test(body[start - 1] ?? '')) return [];
    const name = longestFirst.find((candidate) => {
      const end = start + 1 + candidate.length;
      const sameName = body.slice(start + 1, end).toLowerCase() === candidate.toLowerCase();
      return sameName && !continuesWord(body[end - 1], body[end]);
    });
    return name === undefined ? [] : [{ start, end: start + 1 + name.length, name }];
  });
}
