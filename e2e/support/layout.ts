import type { Page } from '@playwright/test';

/** Sets the browser's text size, as its settings page would. It holds from the next load. */
export async function enlargeText(page: Page, scale: number) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}

/** The texts and controls that stick out of what holds them, or have no room left. */
export const findLayoutFaults = (page: Page) =>
  page.evaluate(() => {
    const scrollsSideways = (element: Element | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    // Buttons hang into a margin by their own padding.
    const OVERHANG = 12;
    const sticksOut = (box: DOMRect, parent: Element | null): boolean => {
      if (!parent) return false;
      const { left, right, width } = parent.getBoundingClientRect();
      const outside = width > 0 && Math.max(left - box.left, box.right - right) > OVERHANG;
      return outside || sticksOut(box, parent.parentElement);
    };
    const faultOf = (element: HTMLElement) => {
      const box = element.getBoundingClientRect();
      const { fontSize, textOverflow } = getComputedStyle(element);
      const wanted = Math.min(element.scrollWidth, 2 * parseFloat(fontSize));
      if (sticksOut(box, element.parentElement)) return 'sticks out';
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
