import { hasKeyboard } from './keys';

/** When each control, and each message around one, last held the focus. */
const focusedAt = new WeakMap<Element, number>();

const HOLDERS = '[role=main] :is(h1, [tabindex], textarea, input)';

addEventListener('focusin', ({ target, timeStamp }) => {
  if (!(target instanceof Element)) return;
  focusedAt.set(target.closest('[role=article]') ?? target, timeStamp);
});

const isShown = (element: Element): boolean => element.getClientRects().length > 0;

const recency = (element: Element): number => focusedAt.get(element) ?? 0;

/** If the focus went with a screen or a sheet, returns it to where it last was, or to the title. */
export function recoverFocus(): void {
  requestAnimationFrame(() => {
    const { activeElement, body } = document;
    if (activeElement && activeElement !== body && isShown(activeElement)) return;
    const shown = [...document.querySelectorAll<HTMLElement>(HOLDERS)].filter(isShown);
    // On a touch screen, a field that took the focus back would raise the keyboard.
    const held = hasKeyboard() ? shown.filter(recency) : [];
    const holder =
      held.sort((a, b) => recency(b) - recency(a))[0] ?? shown.find((one) => one.matches('h1'));
    if (holder?.matches('h1')) holder.tabIndex = -1;
    holder?.focus({ preventScroll: true });
  });
}

// A control can go because it was pressed, as Undo does. It then shrinks to nothing.
const pressed = new ResizeObserver((changes) => {
  if (changes.some(({ target }) => !target.isConnected)) recoverFocus();
});

addEventListener('pointerdown', () => pressed.disconnect(), true);
addEventListener(
  'keydown',
  ({ key, target }) => {
    if (key !== 'Enter' && key !== ' ') return;
    pressed.disconnect();
    if (target instanceof Element) pressed.observe(target);
  },
  true,
);
