export const SIZE = {
  target: 44,
  control: 48,
  header: 60,
  sidebar: 280,
  pane: 320,
  form: 400,
  page: 560,
  column: 700,
} as const;

export const RADIUS = { control: 8, panel: 12, bubble: 20, pill: 24 } as const;

export const BREAKPOINT = { sidebar: 768, pane: 1200 } as const;

export const MOTION_MS = 200;
