import { curlAgent, expect, meeting, must, PHONE, test } from './support';
import {
  anotherTab,
  confirm,
  expectNoTrace,
  heading,
  readingMember,
  SECRET,
} from './support/access';
import { sheet } from './support/outcomes';
import { button, chooseInRoomMenu, composer, message, roomLink } from './support/room';

test('a removed member and agent hear nothing more, and other rooms stay live', async ({
  server,
  open,
}) => {
  const { room, member, page } = await readingMember(server, open);
  const other = await meeting(server, 0, 'Hiring plan');
  must(await member.call('POST', '/api/join', { code: other.code }), 200);
  await composer(page).fill('Half a thought');
  await button(page, 'Room menu').click();
  const tab = await anotherTab(page, '/robots.txt');
  const heard: string[] = [];
  tab.on('websocket', (socket) =>
    socket.on('framereceived', (frame) => heard.push(`${frame.payload}`)),
  );
  await tab.goto(`/rooms/${room.id}/export`);
  await expect(tab.getByTestId('export-preview')).toContainText(SECRET);

  const agent = await room.addAgent('Planner Bot');
  const poll = curlAgent(server.url, agent.token);
  const host = await open(room.host, `/rooms/${room.id}/participants`);
  const waiting = poll.poll(await agent.cursor(), 25);
  await expect(host.getByText('Agent · active · listening')).toBeVisible();
  await expect(host.getByText('Member · active · here')).toBeVisible();
  for (const name of ['Planner Bot', 'Member 1']) {
    await button(host, `Remove ${name}`).click();
    await confirm(host, 'Remove');
  }
  await room.say(room.host, 'Said afterwards.');
  expect((await waiting).status).toBe(401);

  for (const each of [page, tab]) {
    await expect(each.getByText('You were removed from “Launch review”.')).toBeVisible();
    await expect(sheet(each)).toBeHidden();
    await button(each, 'Dismiss').click();
    await expectNoTrace(each, SECRET, 'Half a thought', room.id, room.title);
    await roomLink(each, other.title).click();
  }
  await other.say(other.host, 'Life goes on.');
  for (const each of [page, tab]) await expect(message(each, 'Life goes on.')).toBeVisible();
  expect(heard.join()).toContain('Life goes on.');
  expect(heard.join()).not.toContain('Said afterwards.');

  await page.goto(`/rooms/${room.id}`);
  await expect(page.getByText('This room isn’t available')).toBeVisible();
});

const LOSSES = {
  'my removal': (room, member) =>
    room.host.call('DELETE', `${room.path}/participants/${member.id}`),
  'its deletion': (room) =>
    room.host.call('POST', `${room.path}/delete`, { confirmTitle: room.title }),
};

for (const [loss, cause] of Object.entries(LOSSES)) {
  test(`a room leaves my device when I reconnect after ${loss}`, async ({ server, open }) => {
    const { room, member, page } = await readingMember(server, open, PHONE);
    await page.context().setOffline(true);
    await expect(page.getByText('Offline').last()).toBeVisible();
    must(await cause(room, member), 204);
    await page.context().setOffline(false);

    await expect(page.getByText('You no longer have access to “Launch review”.')).toBeVisible();
    await expect(page.getByText('No rooms yet')).toBeVisible();
    await button(page, 'Dismiss').tap();
    await expectNoTrace(page, SECRET, room.id, room.title);
  });
}

test('leaving drops the room, and voids no invite', async ({ server, open }) => {
  const { room, member, page } = await readingMember(server, open, PHONE);
  const host = await open(room.host, `/rooms/${room.id}/participants`);
  await expect(button(host, 'Remove Member 1')).toBeVisible();
  await expect(button(host, 'Leave')).toBeHidden();

  await chooseInRoomMenu(page, 'Participants');
  await expect(page.getByRole('button', { name: /^Remove/ })).toHaveCount(0);
  await button(page, 'Leave').tap();
  await confirm(page, 'Leave');
  await expect(heading(page, 'Rooms')).toBeVisible();
  await expectNoTrace(page, SECRET, room.id, room.title);
  await expect(host.getByText('Member · left')).toBeVisible();
  must(await member.call('POST', '/api/join', { code: room.code }), 200);
  await expect(roomLink(page, room.title)).toBeVisible();
});
