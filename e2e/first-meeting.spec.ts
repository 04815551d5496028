import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { expect, PHONE, test } from './support';
import { confirm, field, giveName, newEmail, signInByCode } from './support/access';
import { button, message, offlineBanner, send } from './support/room';

async function runReadmeLines(settings: { URL: string; TOKEN: string }) {
  const readme = await readFile('README.md', 'utf8');
  const [, lines] = readme.match(/^## Bring in an agent$.*?^```sh$(.*?)^```$/ms);
  const env = { PATH: process.env.PATH, ...settings };
  return (await promisify(execFile)('sh', ['-ec', lines], { env })).stdout;
}

test('two people and an agent meet, and a restart loses nothing', async ({ server, open }) => {
  const host = await open(null);
  await signInByCode(host, server, newEmail());
  await giveName(host, 'Host');
  await button(host, 'Create').click();
  await expect(field(host, 'Title')).toBeFocused();
  await host.keyboard.type('Launch review\nScope');
  await button(host, 'Save').click();

  await button(host, 'Invite people').click();
  await button(host, 'Create invite').click();
  const link = await host.getByTestId('invite-link').innerText();
  await field(host, 'Agent name').fill('Planner Bot');
  await button(host, 'Invite agent').click();
  const agent = { URL: server.url, TOKEN: await host.getByTestId('agent-token').innerText() };
  await button(host, 'Back').click();

  const member = await open(null, link, PHONE);
  await signInByCode(member, server, newEmail());
  await giveName(member, 'Member A');
  await confirm(member, 'Join');

  await send(host, 'When do we ship?');
  await expect(message(member, 'When do we ship?')).toBeVisible();
  await send(member, 'Ask the planner');
  await expect(message(host, 'Ask the planner')).toBeVisible();
  expect(await runReadmeLines(agent)).toMatch(/When do we ship\?.*Ask the planner/s);
  const talk = [/When do we ship/, /Ask the planner/, /Planner Bot.*Agent.*ship Friday/];
  for (const page of [host, member]) await expect(page.getByRole('article')).toHaveText(talk);

  await server.stop('SIGKILL');
  await expect(offlineBanner(host)).toBeVisible();
  await send(host, 'Friday it is');
  await server.start();
  const reopened = await open(null, host.url(), {
    storageState: await member.context().storageState(),
  });
  for (const page of [host, member, reopened]) {
    await expect(page.getByRole('article')).toHaveText([...talk, /\d:\d\d.*Friday it is/], {
      timeout: 20_000,
    });
  }
  expect(await runReadmeLines(agent)).toContain('Friday it is');
});
