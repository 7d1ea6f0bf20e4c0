import type { Position } from '@eight-bells/contract/core/wire';
import type { ReactNode, Ref } from 'react';

/** A center, and the degrees that the view spans. */
export interface MapRegion extends Position {
  latSpan: number;
  lngSpan: number;
}

export interface MapPin extends Position {
  id: string;
  /** What a screen reader says. */
  label: string;
  /** Drawn with the middle of its bottom edge on the position. */
  content: ReactNode;
  raised?: boolean;
  onPress?: () => void;
}

export interface MapControls {
  moveTo: (region: MapRegion) => void;
}

/** The surface fills its parent. Clustering, selection and what a pin shows are the caller's. */
export interface MapSurfaceProps {
  ref?: Ref<MapControls>;
  label: string;
  initialRegion: MapRegion;
  pins: MapPin[];
  isDark: boolean;
  /** A still picture that lets the page scroll over it. */
  still?: boolean;
  onRegionSettled?: (region: MapRegion, movedByUser: boolean) => void;
  onPress?: (position: Position) => void;
}
