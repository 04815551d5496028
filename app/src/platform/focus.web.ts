import { hasKeyboard } from './keys';

/** When each control, and each message around one, last held the focus. */
const focusedAt = new WeakMap<Element, number>();

addEventListener('focusin', ({ target, timeStamp }) => {
  if (!(target instanceof Element)) return;
  focusedAt.set(target.closest('[role=article]') ?? target, timeStamp);
});

const isShown = (element: Element): boolean =>
  element.getClientRects().length > 0 && getComputedStyle(element).visibility === 'visible';

const shown = (selector: string): HTMLElement[] =>
  [...document.querySelectorAll<HTMLElement>(`[role=main] :is(${selector})`)].filter(isShown);

const recency = (element: Element): number => focusedAt.get(element) ?? 0;

const lastHeld = (selector: string): HTMLElement | undefined =>
  shown(selector)
    .filter(recency)
    .sort((a, b) => recency(b) - recency(a))[0];

/** If nothing holds the focus, gives it to the chosen element, or else to the title. */
function refocus(choose: () => HTMLElement | undefined): void {
  requestAnimationFrame(() => {
    const { activeElement, body } = document;
    if (activeElement && activeElement !== body && isShown(activeElement)) return;
    const holder = choose() ?? shown('h1')[0];
    if (holder?.matches('h1')) holder.tabIndex = -1;
    holder?.focus({ preventScroll: true });
  });
}

/** If the focus went with a screen or a sheet, returns it to where it last was. */
export function recoverFocus(): void {
  // On a touch screen, a field that took the focus back would raise the keyboard.
  refocus(() => (hasKeyboard() ? lastHeld('[tabindex], textarea, input') : undefined));
}

const regionOf = (element: Element): Element | null => element.closest('[role=complementary]');

/**
 * For a press that may remove its own control. A checkbox's focus passes to the nearest one, and
 * any other to a message: on an unrelated button, a second press would do what nobody asked for.
 */
export function passFocusOn(): void {
  const control = document.querySelector(':focus-visible');
  if (!control) return;
  const { ariaChecked } = control;
  const region = regionOf(control);
  const { top } = control.getBoundingClientRect();
  const distance = (box: Element): number => Math.abs(box.getBoundingClientRect().top - top);
  const nearestBox = (): HTMLElement | undefined =>
    shown('[role=checkbox]')
      .filter((box) => box.role === control.role && regionOf(box) === region)
      .sort((a, b) => distance(a) - distance(b))[0];

  // An element that is removed shrinks to nothing, and sends no event of its own.
  const watcher = new ResizeObserver(() => {
    if (control.isConnected) return;
    watcher.disconnect();
    // A box that stayed to show its tick went for another reason, such as scrolling.
    const wentByPress = control.ariaChecked === ariaChecked;
    refocus(() => (wentByPress && nearestBox()) || lastHeld('[role=article]'));
  });
  watcher.observe(control);
  for (const movedOn of ['focusin', 'pointerdown'])
    addEventListener(movedOn, () => watcher.disconnect(), { once: true, capture: true });
}
