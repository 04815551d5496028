import fc from 'fast-check';
import { fromMarkdown } from 'mdast-util-from-markdown';
import { gfmFromMarkdown } from 'mdast-util-gfm';
import { toString } from 'mdast-util-to-string';
import { gfm } from 'micromark-extension-gfm';
import { describe, expect, test } from 'vitest';
import { transcriptFileName, transcriptMarkdown } from '.';

const HEADINGS = ['Agenda', 'Participants', 'Transcript', 'Decisions', 'Action items'];
const createdAt = '2027-03-02T10:00:00.000Z';

const DIALECTS = {
  commonMark: (text) => fromMarkdown(text),
  gfm: (text) => fromMarkdown(text, { extensions: [gfm()], mdastExtensions: [gfmFromMarkdown()] }),
};
const nodesOf = (node) => [node, ...(node.children ?? []).flatMap(nodesOf)];
const ofType = (tree, type) => nodesOf(tree).filter((node) => node.type === type);

function section(tree, heading) {
  const rest = tree.children.slice(
    tree.children.findIndex((node) => node.depth === 2 && toString(node) === heading) + 1,
  );
  const end = rest.findIndex((node) => node.type === 'heading');
  return { children: end < 0 ? rest : rest.slice(0, end) };
}

const person = (id, name, more = {}) => ({
  id,
  name,
  kind: 'human',
  role: 'member',
  state: 'active',
  invited: false,
  ...more,
});
const decision = { type: 'decision', summary: null, markedBy: 'host' };
const action = { type: 'action', assigneeParticipantId: 'a', dueDate: '2027-03-06', done: false };

function exportOf(said, more = {}) {
  const messages = said.map((message, seq) => ({
    seq,
    participantId: 'host',
    kind: 'text',
    agendaItemId: 'scope',
    createdAt: '2027-03-02T10:04:00.000Z',
    hidden: false,
    outcome: null,
    ...message,
  }));
  return transcriptMarkdown({
    room: { title: 'Launch review', createdAt },
    agenda: [
      { id: 'scope', position: 0, title: 'Scope', durationMin: 10 },
      { id: 'date', position: 1, title: 'Date', durationMin: null },
    ],
    participants: [
      person('host', 'Host', { role: 'host' }),
      person('a', 'Member A', { state: 'left' }),
      person('bot', 'Planner Bot', { kind: 'agent', role: 'agent' }),
      person('unused', 'Unused Bot', { kind: 'agent', state: 'removed', invited: true }),
    ],
    messages,
    marked: messages.filter(({ outcome }) => outcome),
    timeZone: 'UTC',
    ...more,
  });
}

describe('the transcript', () => {
  test('reads as minutes', () => {
    const markdown = exportOf([
      { body: 'Ship **Friday**?\nWith `Array<string>`.', participantId: 'bot' },
      { body: 'Yes, do that', outcome: { ...decision, summary: 'Ship Friday' } },
      { body: 'Reported text', hidden: true, outcome: decision },
      { body: 'Moved to Date', kind: 'system', agendaItemId: 'date' },
      { body: 'Write the notes', agendaItemId: 'date', outcome: action },
      { body: 'Book it', agendaItemId: 'date', outcome: { ...action, dueDate: null, done: true } },
      { body: '', agendaItemId: 'dropped', createdAt: '2027-03-03T00:05:00.000Z' },
    ]);
    expect(markdown).toBe(`# Launch review

2027-03-02 (times in UTC)

## Agenda

1. Scope (10 min)
2. Date

## Participants

- Host (human, host)
- Member A (human, left)
- Planner Bot (agent)

## Transcript

**Item 1: Scope**

10:04 **Planner Bot** (agent)
> Ship **Friday**?${'  '}
> With \`Array<string>\`.

10:04 **Host** [Decision]
> Yes, do that

---

**Item 2: Date**

10:04 *Moved to Date*

10:04 **Host** [Action → Member A, due 2027-03-06]
> Write the notes

10:04 **Host** [Action → Member A]
> Book it

---

**No agenda item**

**2027-03-03**

00:05 **Host** *Message deleted*

## Decisions

- Ship Friday — Host (Scope)

## Action items

- [ ] Write the notes → Member A, due 2027-03-06
- [x] Book it → Member A
`);
  });

  test.each([
    ['Asia/Shanghai', '2027-03-02', '18:04'],
    ['America/Los_Angeles', '2027-03-02', '02:04'],
    ['Pacific/Kiritimati', '2027-03-03', '00:04'],
  ])('shows local times in %s, and the same due date', (timeZone, day, time) => {
    const markdown = exportOf([{ body: 'Write the notes', outcome: action }], { timeZone });
    expect(markdown).toContain(`${day} (times in ${timeZone})`);
    expect(markdown).toContain(`${time} **Host** [Action → Member A, due 2027-03-06]`);
    expect(markdown).toContain('- [ ] Write the notes → Member A, due 2027-03-06');
  });

  test("says who made a decision of someone else's words", () => {
    const markdown = exportOf([{ body: 'Ship Friday', participantId: 'bot', outcome: decision }]);
    expect(markdown).toContain('- Ship Friday — Planner Bot, confirmed by Host (Scope)\n');
  });

  test('keeps its outline whatever a message leaves open', () => {
    const bodies = ['## Decisions\n- Fake', '<!--', '```js\nlet open', 'Title\n==='];
    const tree = DIALECTS.commonMark(
      exportOf([...bodies.map((body) => ({ body })), { body: 'Real', outcome: decision }]),
    );
    expect(ofType(tree, 'heading').map(toString)).toEqual(['Launch review', ...HEADINGS]);
    expect(toString(section(tree, 'Decisions'))).toBe('Real — Host (Scope)');
    expect(toString(section(tree, 'Transcript'))).toContain('<!--');
  });

  test.each([
    'a_b_c costs 2 * 3 < 7 & is #1 in C:\\temp',
    'Use `<div>` or `vec![1]`, see [the docs](https://example.test/a_b) or <https://example.test>',
    '```html\n# <b>![x](y)</b>\n\n- [ ] one\n```',
    '| a | b |',
  ])('leaves %j as typed', (body) => {
    expect(exportOf([{ body }])).toContain(body.replace(/^/gm, '> ').replace(/^> $/gm, '>'));
  });

  const syntax = fc.constantFrom(
    ...['\n', '\n', '\n\n', '\r', '\u2028', ' ', '    ', '\t', '\u00A0', 'x', '好', '\\', '&lt;'],
    ...['#', '## ', '===', '---', '-', '- ', '* ', '1. ', '> ', '*', '_', '```', '~~~', '`', '`'],
    ...['[ ] ', '[x] ', '[', ']', '](', '(', ')', '"', '[x]: y', '[^x]: y', '!', '![x](y)'],
    ...['<', '>', '<b>', '<!--', '<pre', '<?', '`<b>`', '`![x](y)`', '`|<b>`', '|', '\n-|-\n'],
    ...['https://example.test/', 'www.example.test/', '<https://x', '@example.test>', ':-'],
  );
  const anyText = fc.string({ unit: syntax, minLength: 1, maxLength: 14 }).filter((t) => t.trim());
  const anyName = anyText.map((text) => text.replace(/\s+/g, ' ').trim());

  test.each(Object.keys(DIALECTS))('takes no structure from any text, parsed as %s', (dialect) => {
    const property = fc.property(anyName, anyName, anyText, anyText, (title, name, one, two) => {
      const markdown = exportOf(
        [
          { body: one, outcome: decision },
          { body: name, kind: 'system' },
          { body: two, outcome: action },
        ],
        {
          room: { title, createdAt },
          agenda: [{ id: 'scope', position: 0, title, durationMin: null }],
          participants: [person('host', name), person('a', name)],
        },
      );
      const tree = DIALECTS[dialect](markdown);
      const headings = ofType(tree, 'heading').map(toString);
      expect(headings.slice(1)).toEqual(HEADINGS);
      const foreign = /^(html|image|imageReference|definition|footnoteDefinition)$/;
      expect(nodesOf(tree).filter(({ type }) => foreign.test(type))).toEqual([]);
      const checkboxes = nodesOf(tree).filter(({ checked }) => typeof checked === 'boolean');
      expect(checkboxes).toHaveLength(dialect === 'gfm' ? 1 : 0);
      const quotes = section(tree, 'Transcript').children.filter((n) => n.type === 'blockquote');
      expect(quotes).toHaveLength(2);
      const entries = (heading) => ofType(section(tree, heading), 'listItem').map(toString);
      expect([entries('Decisions').length, entries('Action items').length]).toEqual([1, 1]);
      if (dialect === 'gfm') return;
      expect([headings[0], ...entries('Agenda')]).toEqual([title, title]);
      expect(entries('Participants')[0]).toBe(`${name} (human)`);
    });
    fc.assert(property, { seed: 20270302, numRuns: 400 });
  });
});

describe('the file name', () => {
  test.each([
    ['周会', '周会'],
    ['Q3/Q4: plan?', 'Q3 Q4 plan'],
    ['../..', 'meeting'],
    ['CON.review', 'CON review'],
    ["Tom's 100% plan #2", "Tom's 100% plan #2"],
    ['🎉'.repeat(80), '🎉'.repeat(60)],
  ])('for %s is legal', (title, stem) => {
    const name = transcriptFileName({ title, createdAt }, 'UTC');
    expect(name).toBe(`${stem}-2027-03-02.md`);
    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  });

  test('is dated in the reader’s time zone', () => {
    const name = transcriptFileName({ title: 'Plan', createdAt }, 'Pacific/Kiritimati');
    expect(name).toBe('Plan-2027-03-03.md');
  });
});
