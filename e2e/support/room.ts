import { expect, type Locator, type Page } from '@playwright/test';
import type { Caller } from '../../server/testing/client';
import type { Meeting } from '../../server/testing/meeting';

type Text = string | RegExp;

export const button = (within: Page | Locator, name: Text) =>
  within.getByRole('button', { name, exact: true });

export const composer = (page: Page) => page.getByRole('textbox', { name: 'Message the room' });

export const timeline = (page: Page) => page.getByRole('region', { name: 'Messages' });

export const unreadLine = (page: Page) => timeline(page).getByText('New', { exact: true });

/** The messages on screen that hold this text, under any filter. */
export const message = (page: Page, text: Text) =>
  page.getByRole('article').filter({ hasText: text });

/** A room's entry in the Rooms list. */
export const roomLink = (page: Page, title: string) =>
  page.getByRole('link', { name: `${title}, ` });

export async function send(page: Page, text: string) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

export async function chooseInRoomMenu(page: Page, entry: string) {
  await button(page, 'Room menu').click();
  await button(page.getByRole('group', { name: 'Room menu' }), entry).click();
}

/** The text of a seeded message. The full stop keeps note 1 from matching note 10. */
export const note = (number: number) => `Note ${number}.`;

/** Posts `count` numbered notes in order. Every seventh is taller, so that estimates are off. */
export async function seedNotes(room: Meeting, author: Caller, count: number, from = 1) {
  const messages = [];
  for (let number = from; number < from + count; number++) {
    const more = number % 7 === 0 ? '\nwith\nmore\nlines' : '';
    messages.push(await room.say(author, note(number) + more));
  }
  return messages;
}

export const readUpTo = (room: Meeting, reader: Caller, { id }: { id: string }) =>
  reader.call('PUT', `${room.path}/read`, { messageId: id });

/** Where an element's top edge is, once it has stood still for several frames. */
export async function restingTop(locator: Locator) {
  await expect(locator).toBeVisible();
  return locator.evaluate(async (element) => {
    let top = NaN;
    for (let still = 0; still < 8;) {
      await new Promise(requestAnimationFrame);
      const now = Math.round(element.getBoundingClientRect().top);
      still = now === top ? still + 1 : 0;
      top = now;
    }
    return top;
  });
}

/** Scrolls the timeline as a reader would, downwards for a positive distance. */
export async function scrollTimeline(page: Page, distance: number) {
  await timeline(page).hover({ position: { x: 4, y: 100 } });
  await page.mouse.wheel(0, distance);
}

export const offlineBanner = (page: Page) =>
  page.getByRole('status').filter({ hasText: /^Offline/ });

export async function goOffline(page: Page) {
  await page.context().setOffline(true);
  await expect(offlineBanner(page)).toBeVisible();
}

export const latestButton = (page: Page) => button(page, /^Latest$| new$/);

/** The texts that people and agents have posted, as the server holds them. */
export async function storedBodies(room: Meeting) {
  const { messages } = await room.state();
  return messages.filter(({ kind }) => kind === 'text').map(({ body }) => body);
}

/** How far a note is below the middle of the window: exactly if it is drawn, otherwise by guess. */
const distanceToNote = (page: Page, number: number) =>
  page.getByRole('article').evaluateAll((rows, wanted) => {
    const notes = rows.flatMap((row) => {
      const found = /Note (\d+)\./.exec(row.textContent);
      const below = row.getBoundingClientRect().top - innerHeight / 2;
      return found ? [{ away: wanted - Number(found[1]), below }] : [];
    });
    const [nearest] = notes.sort((one, other) => Math.abs(one.away) - Math.abs(other.away));
    return { distance: nearest.below + nearest.away * 60, isExact: nearest.away === 0 };
  }, number);

/** Turns the wheel until a note rests as near the middle as the list allows. */
export async function scrollToNote(page: Page, number: number) {
  await expect(async () => {
    const { distance, isExact } = await distanceToNote(page, number);
    await scrollTimeline(page, distance);
    expect(isExact).toBe(true);
    await expect(message(page, note(number))).toBeInViewport({ timeout: 1000 });
    await restingTop(message(page, note(number)));
    await expect(message(page, note(number))).toBeInViewport({ timeout: 1000 });
  }).toPass({ intervals: [100] });
}
