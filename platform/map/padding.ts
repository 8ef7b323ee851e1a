import { FIT_PADDING } from '@/constants/map';

/**
 * Returns the insets and the padding between them and the fitted bounds, scaled down if they would
 * fill `mapHeight`, as they can with large text. No zoom fits bounds into an empty area.
 */
export function getFitPadding(mapHeight: number, topInset = 0, bottomInset = 0) {
  const scale = Math.min(mapHeight / (topInset + bottomInset + 3 * FIT_PADDING), 1);
  return {
    top: Math.floor(topInset * scale),
    bottom: Math.floor(bottomInset * scale),
    edge: Math.floor(FIT_PADDING * scale),
  };
}
