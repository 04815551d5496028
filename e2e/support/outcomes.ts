import { expect, type BrowserContextOptions, type Locator, type Page } from '@playwright/test';
import { PHONE } from './browser';
import { button, message } from './room';

/** A filter chip, whatever its count. */
export const filterTab = (page: Page, name: string) =>
  page.getByRole('tab', { name: new RegExp(`^${name}`) });

export const sheet = (page: Page) => page.getByRole('dialog');

export const pane = (page: Page) => page.getByRole('complementary');

export const toast = (page: Page) => page.getByTestId('toast');

export const chip = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

export async function chooseInMessageMenu(page: Page, text: string, entry: string) {
  await message(page, text).click({ button: 'right' });
  await button(sheet(page), entry).click();
}

/** Holds a finger on a message until its menu opens. */
export async function longPress(target: Locator) {
  const page = target.page();
  await target.tap({ trial: true });
  const box = (await target.boundingBox())!;
  const touch = await page.context().newCDPSession(page);
  const touchPoints = [{ x: box.x + box.width / 2, y: box.y + 16 }];
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await expect(sheet(page)).toBeVisible();
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Reaches a control with Tab or Shift+Tab alone, whichever is the shorter way. */
export async function tabTo(target: Locator) {
  await expect(target).toBeVisible();
  for (let presses = 0; presses < 80; presses++) {
    const way = await target.evaluate((element) => {
      const focused = document.activeElement!;
      if (focused === element) return null;
      const position = focused.compareDocumentPosition(element);
      return position & Node.DOCUMENT_POSITION_FOLLOWING ? 'Tab' : 'Shift+Tab';
    });
    if (way === null) return;
    await target.page().keyboard.press(way);
  }
  throw new Error(`The keyboard never reached ${target}`);
}

export async function pressByKeyboard(target: Locator, key = 'Enter') {
  await tabTo(target);
  await target.page().keyboard.press(key);
}

interface Hands {
  device: BrowserContextOptions;
  press(target: Locator): Promise<void>;
  openMenu(row: Locator): Promise<void>;
}

/** The three ways to work the app. */
export const HANDS: Record<string, Hands> = {
  mouse: {
    device: {},
    press: (target) => target.click(),
    openMenu: (row) => row.click({ button: 'right' }),
  },
  touch: { device: PHONE, press: (target) => target.tap(), openMenu: longPress },
  keyboard: {
    device: {},
    press: pressByKeyboard,
    openMenu: (row) => pressByKeyboard(row, 'Shift+F10'),
  },
};
