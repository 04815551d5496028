import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { must, times } from '../../testing';
import { ownTestServer } from '../../testing/vitest';

const email = 'reader@example.test';

function decodeBody(mail: string) {
  const body = mail.slice(mail.indexOf('\r\n\r\n'));
  if (/^Content-Transfer-Encoding: base64/m.test(mail))
    return Buffer.from(body, 'base64').toString();
  return decodeURIComponent(body.replaceAll('=\r\n', '').replaceAll('=', '%'));
}

async function withMailServer(behaviour = {}) {
  const inbox: { to: string[]; body: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 10,
    async onData(stream, { envelope }, done) {
      inbox.push({
        to: envelope.rcptTo.map(({ address }) => address),
        body: decodeBody(await text(stream)),
      });
      done();
    },
    ...behaviour,
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  const SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`;
  const env = { SMTP_URL, MAIL_FROM: 'Meetings <meet@example.test>', RATE_LIMIT_FACTOR: '1' };
  const server = await ownTestServer({ realSignIn: true, env });
  const ask = (language = 'en') =>
    server.call('POST', '/auth/code', {
      body: { email },
      headers: { 'accept-language': language },
    });
  return { server, inbox, ask };
}

test.each([
  ['en-GB', 'Your sign-in code is'],
  ['zh-CN,zh;q=0.9,en;q=0.8', '你的登录验证码是'],
  ['zh-Hans', '你的登录验证码是'],
  ['fr', 'Your sign-in code is'],
])('mails a working code and link to a reader of %s', async (language, words) => {
  const { server, inbox, ask } = await withMailServer();
  const verify = (body: object) => server.call('POST', '/auth/verify', { body });
  expect(must(await ask(language), 202)).toEqual({ delivery: 'email' });
  expect(inbox).toEqual([{ to: [email], body: expect.stringContaining(words) }]);
  must(await verify({ email, code: /\d{6}/.exec(inbox[0].body)![0] }), 200);
  await ask(language);
  must(await verify({ token: /sign-in#(\w+)/.exec(inbox[1].body)![1] }), 200);
  expect(server.terminal()).toBe('');
});

test('says so when the mail server refuses the address, and logs no address', async () => {
  const refusal = Object.assign(new Error(`No mailbox ${email}`), { responseCode: 550 });
  const { server, ask } = await withMailServer({
    onRcptTo: (_to, _session, done) => done(refusal),
  });
  must(await ask(), 400, 'invalid_request');
  expect(server.output()).toContain('550');
  expect(server.output()).not.toContain(email);
});

test('gives up on a mail server that hangs, and once it is back mails those who kept trying', async () => {
  let hangs = true;
  const { inbox, ask } = await withMailServer({ onConnect: (_session, greet) => hangs || greet() });
  for (const answer of await times(10, () => ask())) must(answer, 503, 'unavailable');
  hangs = false;
  must(await ask(), 202);
  expect(inbox).toHaveLength(1);
});
