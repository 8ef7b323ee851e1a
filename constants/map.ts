/** Shared by every implementation of `MapViewProps`, so that all of them draw the same map. */

export const lightMapColors = {
  land: '#ECEEF1',
  street: '#FFFFFF',
  buildingOutline: '#D5D8DE',
  park: '#D2EAD0',
  water: '#BEE2F8',
  label: '#55525C',
  pinOutline: '#FFFFFF',
  /** Darker than the theme's `inactive`, for 3:1 contrast with `land`. */
  inactivePin: '#7D838C',
};

export type MapColors = typeof lightMapColors;

export const darkMapColors: MapColors = {
  land: '#26252B',
  street: '#3C3A44',
  buildingOutline: '#46434F',
  park: '#24392D',
  water: '#1B3449',
  label: '#CAC4D0',
  pinOutline: '#1C1B1F',
  inactivePin: '#B2B7BF',
};

/** A square SVG with the tip of the pin at the centre of its bottom edge. */
export const PIN_SHAPE = {
  size: 44,
  viewBox: '0 0 44 44',
  outlinePath: 'M22 43C15 35.5 10 29.5 10 23a12 12 0 0 1 24 0c0 6.5-5 12.5-12 20Z',
  outlineWidth: 1.5,
  dot: { cx: 22, cy: 23, r: 4.5 },
};

export const CIRCLE_STROKE_WIDTH = 2;
/** The alpha byte that turns a marker's `#RRGGBB` into the fill of its circle. */
export const CIRCLE_FILL_ALPHA = '38';
/** Points between the fitted bounds and the edges of the uncovered map; fits a pin's head. */
export const FIT_PADDING = 36;
/** Separates the controls that float over a map from it. */
export const OVERLAY_SHADOW = '0 1px 10px rgba(0, 0, 0, 0.18)';
