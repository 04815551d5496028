import { PixelRatio } from 'react-native';

/** How much larger than usual the user has asked text to be. */
export const TEXT_SCALE = PixelRatio.getFontScale();

/** A phone scales text by itself. */
export const textSize = (points: number): number => points;
