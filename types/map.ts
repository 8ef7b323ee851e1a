import type { MapBounds } from '@/domain/mapBounds';
import type { Coordinates } from '@/domain/place';

import type { Region } from './location';

/** A pin with its radius circle. */
export interface MapMarker extends Region {
  /** The accessibility label of the pin. */
  label: string;
  /** `#RRGGBB` */
  color: string;
  isDraggable?: boolean;
  /** Draws the pin above the others. */
  isSelected?: boolean;
}

/** The map fills its parent. */
export interface MapViewProps {
  markers: readonly MapMarker[];
  /** The camera fits `bounds` on mount, and again whenever the object's identity changes. */
  bounds: MapBounds;
  isDark: boolean;
  /** False for a preview that ignores gestures. Defaults to true. */
  isInteractive?: boolean;
  /** Height in points that the status bar and banners cover; `bounds` are fitted below it. */
  topInset?: number;
  /** Height in points that a sheet covers at the bottom; `bounds` are fitted above it. */
  bottomInset?: number;
  onMarkerPress?(markerId: string): void;
  onMarkerDragEnd?(markerId: string, coordinates: Coordinates): void;
  /** Not called for a press on a pin. */
  onMapPress?(coordinates: Coordinates): void;
}

/** The props of the component with which a map implementation draws one marker. */
export interface MapMarkerProps extends MapMarker {
  outlineColor: string;
  onPress: MapViewProps['onMarkerPress'];
  onDragEnd: MapViewProps['onMarkerDragEnd'];
}
