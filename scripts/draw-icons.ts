// Draws the app's mark, a round table with its seats, in every size that a platform asks for.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { APP } from './lib/paths';

const ORANGE = '#EFA04E';
const SAGE = '#8E9A7C';
const CANVAS = '#242424';
const SEATS = 6;

interface Drawing {
  /** The mark's share of the picture's width. */
  scale: number;
  /** The background's corner radius, in percent. No background if unset. */
  corner?: number;
  /** One colour for everything, where the platform uses only the shape. */
  ink?: string;
}

/** People's seats are round and agents' are square, so that the shape alone tells both apart. */
function seat(index: number, ink: string): string {
  const turn = `transform="rotate(${(360 / SEATS) * index})"`;
  const radius = index % 2 === 0 ? 10 : 4.5;
  return `<rect x="-10" y="-50" width="20" height="20" rx="${radius}" fill="${ink}" ${turn}/>`;
}

function draw({ scale, corner, ink }: Drawing): string {
  const background =
    corner === undefined
      ? ''
      : `<rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${CANVAS}"/>`;
  const table = `<circle r="24" fill="${ink ?? ORANGE}"/>`;
  const seats = Array.from({ length: SEATS }, (_, index) => seat(index, ink ?? SAGE)).join('');
  const mark = `<g transform="scale(${scale})">${table}${seats}</g>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">${background}${mark}</svg>\n`;
}

function savePng(path: string, width: number, drawing: Drawing): void {
  const image = new Resvg(draw(drawing), { fitTo: { mode: 'width', value: width } });
  writeFileSync(join(APP, path), image.render().asPng());
}

savePng('assets/icon.png', 1024, { scale: 0.7, corner: 0 });
// Android crops an adaptive icon to as little as its middle 61%.
savePng('assets/adaptive-icon.png', 1024, { scale: 0.48 });
savePng('assets/monochrome-icon.png', 1024, { scale: 0.48, ink: '#FFFFFF' });
// Android crops the splash picture to a circle, too.
savePng('assets/splash.png', 1024, { scale: 0.64 });
savePng('assets/notification-icon.png', 96, { scale: 0.92, ink: '#FFFFFF' });
savePng('public/apple-touch-icon.png', 180, { scale: 0.7, corner: 0 });

// Also the web's splash. Inline, or Chromium would ask for it again at each change of address.
const favicon = `data:image/svg+xml;base64,${btoa(draw({ scale: 0.84, corner: 22 }))}`;
const page = join(APP, 'public/index.html');
writeFileSync(page, readFileSync(page, 'utf8').replaceAll(/data:image\/svg[^"']*/g, favicon));
