import type { Position } from '@eight-bells/contract/core/wire';
import type { MapRegion } from '../../../src/services/mapSurface';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A center on the Mercator plane, whose unit is a degree of longitude, and the pixels in that unit. */
export interface Camera extends Point {
  scale: number;
}

export type Viewport = Camera & Size;

const RADIANS = Math.PI / 180;
// From all of North America on a phone, to where the coastline's corners begin to show.
export const SCALE = { widest: 2.5, closest: 3200 };

const clamp = (value: number, least: number, most: number) => Math.min(most, Math.max(least, value));

export const project = ({ lat, lng }: Position): Point => ({
  x: lng,
  y: -Math.asinh(Math.tan(clamp(lat, -85, 85) * RADIANS)) / RADIANS,
});

export const overlaps = (a: Box, b: Box) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

export const toPixel = (view: Viewport, { x, y }: Point): Point => ({
  x: (x - view.x) * view.scale + view.width / 2,
  y: (y - view.y) * view.scale + view.height / 2,
});

const toPlane = (view: Viewport, pixel: Point): Point => ({
  x: view.x + (pixel.x - view.width / 2) / view.scale,
  y: view.y + (pixel.y - view.height / 2) / view.scale,
});

const latitudeAt = (y: number) => Math.atan(Math.sinh(-y * RADIANS)) / RADIANS;

export function positionAt(view: Viewport, pixel: Point): Position {
  const { x, y } = toPlane(view, pixel);
  return { lat: latitudeAt(y), lng: clamp(x, -180, 180) };
}

export function boxInView(view: Viewport): Box {
  const { x: left, y: top } = toPlane(view, { x: 0, y: 0 });
  return { left, top, right: 2 * view.x - left, bottom: 2 * view.y - top };
}

export function regionInView(view: Viewport): MapRegion {
  const { left, top, right, bottom } = boxInView(view);
  const [north, south] = [latitudeAt(top), latitudeAt(bottom)];
  return { lat: (north + south) / 2, lng: view.x, latSpan: north - south, lngSpan: right - left };
}

export function cameraFor({ lat, lng, latSpan, lngSpan }: MapRegion, { width, height }: Size): Camera {
  const top = project({ lat: lat + latSpan / 2, lng }).y;
  const bottom = project({ lat: lat - latSpan / 2, lng }).y;
  const scale = Math.min(width / lngSpan, height / (bottom - top));
  return { x: lng, y: (top + bottom) / 2, scale: clamp(scale, SCALE.widest, SCALE.closest) };
}

export const dragged = ({ x, y, scale }: Camera, pixels: Point): Camera => ({
  x: clamp(x - pixels.x / scale, -180, 180),
  y: clamp(y - pixels.y / scale, -120, 60),
  scale,
});

/** Zooms so that what lies under `pixel` stays there. */
export function zoomed(view: Viewport, factor: number, pixel = toPixel(view, view)): Camera {
  const scale = clamp(view.scale * factor, SCALE.widest, SCALE.closest);
  const offCenter = { x: pixel.x - view.width / 2, y: pixel.y - view.height / 2 };
  return dragged({ ...toPlane(view, pixel), scale }, offCenter);
}
