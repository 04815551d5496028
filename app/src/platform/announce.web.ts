const log = document.createElement('div');
log.role = 'log';
log.ariaLive = 'polite';
log.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
document.body.append(log);

export function announce(text: string): void {
  const line = Object.assign(document.createElement('p'), { textContent: text });
  log.append(line);
  // Long enough to be picked up; a room's text must not linger in the page.
  setTimeout(() => line.remove(), 1000);
}
