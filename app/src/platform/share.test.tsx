import { transcriptFileName } from '@meeting/core/export';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { saveMarkdown } from './share';

/** All that RFC 3986 allows in a path. Android's `URI.create` throws at anything else. */
const STRICT_FILE_URI = /^file:\/\/(?:[\w\-.~!$&'()*+,;=:@/]|%[\dA-F]{2})+$/;

async function share(title: string) {
  const name = transcriptFileName({ title, createdAt: '2027-03-06T10:00:00Z' }, 'UTC');
  await saveMarkdown(name, `# ${title}`);
  return shareAsync.mock.lastCall[0];
}

test.each([
  ['周会', '周会'],
  ['Q3/Q4: plan?', 'Q3 Q4 plan'],
  ['../..', 'meeting'],
  ['😀'.repeat(80), '😀'.repeat(60)],
  ['#1 at 100% or 50%25', '#1 at 100% or 50%25'],
  ['[Draft] {a^b}', '[Draft] {a^b}'],
])('the export of %j is shared under a legal name', async (title, stem) => {
  const uri = await share(title);
  expect(uri).toMatch(STRICT_FILE_URI);
  expect(decodeURIComponent(uri)).toBe(`file:///mock/cache/export/${stem}-2027-03-06.md`);
  expect(await new File(uri).text()).toBe(`# ${title}`);
});

test('only the latest export stays on the phone', async () => {
  const first = await share('First');
  expect(new File(await share('Second')).exists).toBe(true);
  expect(new File(first).exists).toBe(false);
});
