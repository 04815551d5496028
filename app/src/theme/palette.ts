/** Translucent greys that suit the canvas, a panel and the inverted bubble, in both schemes. */
export const ON_ANY_SURFACE = {
  wash: 'rgba(140, 140, 140, 0.12)',
  rule: 'rgba(140, 140, 140, 0.4)',
};

const dark = {
  canvas: '#242424',
  bar: '#242424',
  panel: '#2A2A2A',
  raised: '#303030',
  line: '#383838',
  outline: '#525252',
  text: '#E5E5E5',
  quiet: '#A3A3A3',
  inverse: '#FFFFFF',
  onInverse: '#0A0A0A',
  accent: '#EFA04E',
  onAccent: '#0A0A0A',
  action: '#EFA04E',
  decisionEdge: '#8E9A7C',
  decision: '#A9B695',
  danger: '#F08E66',
  wash: ON_ANY_SURFACE.wash,
  glow: 'rgba(239, 160, 78, 0.18)',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export type Palette = typeof dark;
export type Colour = keyof Palette;
export type Scheme = 'dark' | 'light';

const light: Palette = {
  ...dark,
  canvas: '#FFFFFF',
  bar: '#FAFAFA',
  panel: '#F5F5F5',
  raised: '#F0F0F0',
  line: '#E5E5E5',
  outline: '#C7C7C7',
  text: '#0A0A0A',
  quiet: '#666666',
  inverse: '#0A0A0A',
  onInverse: '#FFFFFF',
  action: '#94540A',
  decision: '#55633F',
  danger: '#B0431A',
  scrim: 'rgba(0, 0, 0, 0.4)',
};

export const PALETTES: Record<Scheme, Palette> = { dark, light };
