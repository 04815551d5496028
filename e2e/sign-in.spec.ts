import { expect, PHONE, test } from './support';
import {
  alert,
  anotherTab,
  askForCode,
  confirm,
  enterCode,
  expectNoTrace,
  field,
  giveName,
  heading,
  newEmail,
  readingMember,
  SECRET,
  signInByCode,
  stored,
} from './support/access';
import { sheet, toast } from './support/outcomes';
import { button, composer, message, roomLink, send } from './support/room';

test('sign-in says what is wrong beside the field, then asks for a name', async ({
  server,
  open,
}) => {
  const email = newEmail();
  const page = await open(null, '/', PHONE);
  await field(page, 'E-mail address').fill('nobody');
  await button(page, 'Send code').click();
  await expect(alert(page)).toHaveText('Enter an address like name@example.com.');

  await page.context().setOffline(true);
  await field(page, 'E-mail address').fill(` ${email.toUpperCase()} `);
  await button(page, 'Send code').click();
  await expect(alert(page)).toHaveText('No connection');
  await page.context().setOffline(false);
  const spent = await server.signInMail(email, () => button(page, 'Send code').click());
  await expect(page.getByText(`The code for ${email} is in the terminal`)).toBeVisible();

  await enterCode(page, 'abcdef');
  await expect(alert(page)).toHaveText('The code has 6 digits.');
  await enterCode(page, spent.code === '000000' ? '111111' : '000000');
  await expect(alert(page)).toHaveText('Wrong code. Check it and try again.');
  await server.call('POST', '/auth/verify', { body: { email, code: spent.code } });
  await enterCode(page, spent.code);
  await expect(alert(page)).toHaveText('Code expired');

  const { code } = await server.signInMail(email, () => button(page, 'Send a new code').click());
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  await enterCode(page, code);
  await giveName(page, ' ');
  await expect(alert(page)).toHaveText('Fill this in.');
  await giveName(page, 'Member A');
  await expect(page.getByText('No rooms yet')).toBeVisible();
});

test('a code is taken with spaces, a line break and full-width digits', async ({
  server,
  page,
}) => {
  await page.goto('/');
  const { code } = await askForCode(page, server, newEmail());
  const wide = code.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]);
  await field(page, 'Code').focus();
  await page.keyboard.insertText(` ${wide.slice(0, 3)} \n${code.slice(3)} `);
  await button(page, 'Sign in').click();
  await expect(field(page, 'Display name')).toBeVisible();
});

test('after 30 wrong codes the screen points to the link, which lifts the lock', async ({
  server,
  open,
}) => {
  const { email } = await server.signIn('Member A');
  for (let tries = 0; tries < 30; tries++) {
    if (tries % 5 === 0)
      await server.signInMail(email, () => server.call('POST', '/auth/code', { body: { email } }));
    await server.call('POST', '/auth/verify', { body: { email, code: 'wrong' } });
  }
  const page = await open(null);
  const { code, link } = await askForCode(page, server, email);
  await enterCode(page, code);
  await expect(alert(page)).toHaveText(/^Too many wrong codes .* Sign in with the link/);

  const mail = await open(null, link);
  await button(mail, 'Continue').click();
  await expect(heading(mail, 'Rooms')).toBeVisible();
  const fresh = await server.signInMail(email, () => button(page, 'Send a new code').click());
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  await enterCode(page, fresh.code);
  await expect(heading(page, 'Rooms')).toBeVisible();
});

test('a magic link survives a mail scanner, and works once', async ({ server, open }) => {
  const { email } = await server.signIn('Member A');
  const first = await open(null);
  const { link } = await askForCode(first, server, email);
  const scanner = await open(null, link);
  await expect(heading(scanner, 'Finish signing in')).toBeVisible();

  const second = await anotherTab(first, link);
  await expect(second).toHaveURL('/');
  await button(second, 'Continue').click();
  await expect(heading(second, 'Rooms')).toBeVisible();
  await expect(heading(first, 'Rooms')).toBeVisible();

  await button(scanner, 'Continue').click();
  await expect(alert(scanner)).toHaveText('Code expired');
  await button(scanner, 'Sign in with a code').click();
  await expect(field(scanner, 'E-mail address')).toBeVisible();
});

test('another person’s magic link leaves me signed in as myself', async ({ server, open }) => {
  const me = await server.signIn('Member A');
  const email = newEmail();
  const { link } = await server.signInMail(email, () =>
    server.call('POST', '/auth/code', { body: { email } }),
  );
  const page = await open(me, link);
  await expect(toast(page)).toHaveText(`Signed in as ${me.email}`);
  await expect(page).toHaveURL('/');
});

test('a 401 returns to sign-in, and keeps unsent text for the same person', async ({
  server,
  open,
}) => {
  const { room, member, page } = await readingMember(server, open);
  await page.context().setOffline(true);
  await send(page, 'Queued words.');
  await composer(page).fill('Half a thought');
  await member.call('POST', '/auth/sign-out');
  await page.context().setOffline(false);

  await expect(page.getByText('Your session ended.')).toBeVisible();
  await expectNoTrace(page, SECRET, room.title, member.token);
  await signInByCode(page, server, member.email);
  await expect(composer(page)).toHaveValue('Half a thought');
  const bodies = async () => (await room.state()).messages.map(({ body }) => body);
  await expect.poll(bodies).toContain('Queued words.');
});

test('signing out warns of unsent text, ends every tab and leaves the next person nothing', async ({
  server,
  open,
}) => {
  const { room, member, page } = await readingMember(server, open);
  const tab = await anotherTab(page, `/rooms/${room.id}`);
  await expect(message(tab, SECRET)).toBeVisible();
  await page.bringToFront();
  await page.context().setOffline(true);
  await send(page, 'Queued words.');
  await composer(page).fill('Half a thought');
  await expect.poll(() => stored(page)).toContain('Queued words.');

  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(sheet(page)).toContainText('2 messages have not been sent');
  await confirm(page, 'Sign out');
  await expect(heading(tab, 'Sign in')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(async () => (await member.call('GET', '/api/me')).status).toBe(401);
  for (const each of [page, tab]) {
    await expectNoTrace(each, room.id, room.title, member.user.id, member.token, 'Half a thought');
  }

  await signInByCode(page, server, room.host.email);
  await expect(heading(page, 'Settings')).toBeHidden();
  await expect(page.getByText('Choose a room')).toBeVisible();
  await roomLink(page, room.title).click();
  await send(page, 'Fresh words.');
  const bodies = async () => (await room.state()).messages.map(({ body }) => body);
  await expect.poll(bodies).toContain('Fresh words.');
  expect(await bodies()).not.toContain('Queued words.');
  await expectNoTrace(page, 'Queued words.');
});
