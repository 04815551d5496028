import type { Page } from '@playwright/test';

/** Sets the browser's text size, as its settings page would. It holds from the next load. */
export async function enlargeText(page: Page, scale: number) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}

/** The texts and controls that stick out of the window or their button, or have no room left. */
export const findLayoutFaults = (page: Page) =>
  page.evaluate(() => {
    const scrollsSideways = (element: Element | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    const faultOf = (element: HTMLElement) => {
      const box = element.getBoundingClientRect();
      const frame = element.parentElement!.closest('button')?.getBoundingClientRect();
      const { fontSize, textOverflow } = getComputedStyle(element);
      const wanted = Math.min(element.scrollWidth, 2 * parseFloat(fontSize));
      if (box.left < -1 || box.right > innerWidth + 1) return 'leaves the window';
      if (frame && box.right > frame.right + 1) return 'leaves its button';
      if (box.width + 1 < wanted) return 'is squeezed out';
      const cut = element.scrollWidth > element.clientWidth + 1 && element.clientWidth > 0;
      return cut && element.dir && textOverflow !== 'ellipsis' ? 'is cut off' : null;
    };
    const within = document.querySelector('[role=dialog]') ?? document.body;
    return [...within.querySelectorAll<HTMLElement>('[dir=auto], button')]
      .filter((element) => element.checkVisibility({ visibilityProperty: true }))
      .filter((element) => !element.closest('[aria-hidden=true]') && !scrollsSideways(element))
      .filter((element) => !element.matches('input') && faultOf(element))
      .map((element) => `"${element.ariaLabel ?? element.innerText}" ${faultOf(element)}`);
  });
