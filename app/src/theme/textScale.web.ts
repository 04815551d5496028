const USUAL_ROOT_SIZE = 16;

export const TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_SIZE;

/** Sizes reach the browser as pixels, which ignore its text size setting. */
export const textSize = (points: number): number => points * TEXT_SCALE;
