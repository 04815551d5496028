import { TEXT_SCALE } from './textScale';

/** A width that holds text, and so grows with it. */
export const scaled = (width: number): number => width * Math.max(1, TEXT_SCALE);

export const SIZE = {
  target: 44,
  control: 48,
  header: 60,
  sidebar: scaled(280),
  pane: scaled(320),
  form: scaled(400),
  page: scaled(560),
  column: scaled(700),
} as const;

export const RADIUS = { control: 8, panel: 12, bubble: 20, pill: 24 } as const;

export const BREAKPOINT = { roomy: scaled(350), sidebar: scaled(768), pane: scaled(1200) } as const;

export const MOTION_MS = 200;
