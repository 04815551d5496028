import type { Room } from '../model';
import { clockIn } from './clock';

const LONGEST_NAME_BYTES = 255;
const FORBIDDEN = /[<>:"/\\|?*\u0000-\u001F\u007F]/g;
// Windows reserves these names whatever follows the dot.
const DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d) ?\./i;

const utf8Length = (text: string): number => encodeURIComponent(text).replace(/%../g, '.').length;

/** `<title>-<yyyy-mm-dd>.md`, legal on every common file system. */
export function transcriptFileName(
  room: Pick<Room, 'title' | 'createdAt'>,
  timeZone: string,
): string {
  const ending = `-${clockIn(timeZone)(room.createdAt).date}.md`;
  const title = room.title
    .replace(FORBIDDEN, ' ')
    .replace(/ +/g, ' ')
    // A leading dot would hide the file.
    .replace(/^[.\s]+/, '')
    .replace(DEVICE_NAME, '$1 ');
  const characters = Array.from(title);
  while (utf8Length(characters.join('') + ending) > LONGEST_NAME_BYTES) characters.pop();
  return (characters.join('').trimEnd() || 'meeting') + ending;
}
