import type { MapViewProps } from '@/types/map';

export function StandInMapView(_props: MapViewProps) {
  return null;
}
