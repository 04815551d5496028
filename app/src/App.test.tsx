import AndroidDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { must } from '../../server/testing/client';
import { agentOn } from '../../server/testing/meeting';
import { launchApp, launchInto, seeRoom } from '../testing/phone/app';
import { memberOfRoom, serverForFile, signUp } from '../testing/phone/server';
import { onAndroid, system } from '../testing/phone/system';
import {
  eventually,
  fill,
  find,
  goBack,
  longPress,
  see,
  seeNo,
  shareExport,
  tap,
  touchable,
} from '../testing/phone/user';

const server = serverForFile();

async function pickDate(date: Date) {
  const picked = { timestamp: date.getTime(), utcOffset: 0 };
  AndroidDialog.open.mockResolvedValue({ action: 'dateSetAction', ...picked });
  await tap('Pick a date', 'radio');
  if (onAndroid) return;
  const calendar = screen.UNSAFE_root.find((node) => node.type === 'RNDateTimePicker');
  fireEvent(calendar, 'change', { nativeEvent: picked });
}

test('a host holds a meeting, from sign-in to sharing its export', async () => {
  const email = 'host@example.test';
  launchApp();
  await fill('Server address', server.url.replace('http://', ''));
  await signUp(server, email, 'Host');

  await see('No rooms yet');
  await tap('Create');
  await fill('Title', 'Launch review');
  await fill('Item 1', 'Scope');
  await tap('Save');
  await seeRoom('Launch review');
  await fill('Message the room', 'We ship on Friday');
  await tap('Send');
  await see('We ship on Friday');

  const laptop = await server.signIn('Host', email);
  const path = `/api/rooms/${must(await laptop.call('GET', '/api/rooms'), 200).rooms[0].id}`;
  const invite = { kind: 'agent', agentName: 'Planner Bot' };
  const { token, participant } = must(await laptop.call('POST', `${path}/invites`, invite), 201);
  must(await agentOn(server, token, participant.id).post('Write the **release notes**'), 201);
  expect(await see('release notes')).toHaveStyle({ fontFamily: 'Lexend_600SemiBold' });
  await see('Agent');

  await longPress('We ship on Friday');
  await tap('Mark decision');
  await find('tab', 'Decisions 1');

  await longPress('release notes');
  await tap('Mark action item');
  await tap('Save');
  await see('An action item needs an assignee.');
  await tap('Planner Bot', 'radio');
  await pickDate(new Date(2099, 2, 6, 23, 30));
  await find('radio', /Mar 6, 2099/, { checked: true });
  await tap('Save');
  await see('Action → Planner Bot');

  await tap('Open items 1', 'tab');
  await seeNo('We ship on Friday');
  await see('release notes');
  await tap('Decisions 1', 'tab');
  await seeNo('release notes');
  fireEvent.press(await touchable('We ship on Friday'));
  await find('tab', 'All', { selected: true });
  await see('release notes');
  await goBack();
  await find('tab', 'Decisions 1', { selected: true });

  const shared = await shareExport();
  expect(shared.name).toMatch(/^Launch review-\d{4}-\d\d-\d\d\.md$/);
  const [, decisions, actions] = (await shared.text()).split(/^## (?:Decisions|Action items)$/m);
  expect(decisions).toContain('We ship on Friday');
  expect(actions).toMatch(/- \[ \] .*release notes.*Planner Bot.*2099-03-06/);
});

const EVERY_KIND = `# Plan

Plain, *slanted*, ~~struck~~, \`inline\`, @Host and [a link](https://example.test/plan).  
![A picture](https://example.test/picture.png) <b>tags</b>

> Quoted
> - nested

3. Third
   \`\`\`
   fenced
   \`\`\`
4. [![Inside](https://example.test/a.png)](https://example.test/b)

- Loose

- [ ] list
-

    indented

---

| Name | Due |
| --- | --- |
| **Cell** | |`;

test('every kind of Markdown is drawn natively, and all of it answers a long-press', async () => {
  const room = await memberOfRoom(server);
  must(await (await room.addAgent()).post(EVERY_KIND), 201);
  Linking.openURL.mockResolvedValue(true);
  await launchInto(room);

  for (const text of ['Plan', 'slanted', 'struck', 'inline', '@Host', 'nested', '3.', 'Cell']) {
    await see(text);
  }
  await see(/<b>tags<\/b>/);
  expect(screen.UNSAFE_root.findAll((node) => node.type === 'Image')).toHaveLength(0);
  await tap('A picture', 'link');
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.test/picture.png');

  await longPress('fenced');
  await find('button', 'Mark decision');
});

test('Back closes a sheet, asks before typed text is lost, and leaves a screen', async () => {
  const room = await memberOfRoom(server);
  await room.say(room.host, 'Welcome');
  await launchInto(room);
  await longPress('Welcome');
  await tap('Report');
  await see('Report message');
  await goBack();
  await seeNo('Report message');
  await seeRoom(room.title);
  await goBack();

  await tap('Create room');
  await fill('Title', 'Half typed');
  await goBack();
  await tap('Cancel');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half typed');
  await goBack();
  await tap('Discard');
  await find('heading', 'Rooms');
});

test('sign-in steps back to the address, and only from there does Back close the app', async () => {
  const leave = async (label: string) => (onAndroid ? goBack() : tap(label));
  launchApp();
  await fill('Server address', server.url);
  await fill('E-mail address', 'mistyped@example.test');
  await tap('Send code');
  await find('button', 'Send a new code');
  await leave('Use another address');
  await find('button', 'Send code');
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('mistyped@example.test');

  system.openLink('meetings://sign-in#token');
  await find('heading', 'Finish signing in');
  await leave('Sign in with a code');
  await find('button', 'Send code');
  if (onAndroid) await eventually(() => expect(system.pressAndroidBack()).toBe(true));
});

test('a phone set to Chinese counts and dates in Chinese', async () => {
  const room = await memberOfRoom(server, '周会');
  const { id } = await room.say(room.host, '**重要：**周五发布');
  const action = { type: 'action', assigneeParticipantId: room.host.id, dueDate: '2099-03-06' };
  must(await room.mark(room.host, id, action), 200);
  await launchInto(room, { language: 'zh' });
  await see('重要：');
  await see(/2099年3月6日/);
  fireEvent.press(screen.getByTestId('room-heading'));
  await see(/1 项结论/);
});
