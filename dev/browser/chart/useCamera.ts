import { type RefObject, useEffect, useEffectEvent, useImperativeHandle, useMemo, useState } from 'react';
import type { MapRegion, MapSurfaceProps } from '../../../src/services/mapSurface';
import { type Camera, cameraFor, regionInView, type Size, type Viewport } from './camera';

const SETTLE_MS = 120;

function useSize(frame: RefObject<HTMLElement | null>) {
  const [size, setSize] = useState<Size>();
  useEffect(() => {
    const element = frame.current;
    if (!element) return;
    const observer = new ResizeObserver(() => {
      const { clientWidth: width, clientHeight: height } = element;
      // A screen that another one covers has no size, and keeps the view it had.
      if (!width || !height) return;
      setSize((old) => (old?.width === width && old.height === height ? old : { width, height }));
    });
    observer.observe(element);
    return () => observer.disconnect();
  }, [frame]);
  return size;
}

/** What the chart shows: the region that the app asked for, until the user moves it. */
export function useCamera(
  frame: RefObject<HTMLElement | null>,
  { ref, initialRegion, onRegionSettled }: MapSurfaceProps,
) {
  const size = useSize(frame);
  const [aim, setAim] = useState<MapRegion | Camera>(initialRegion);
  useImperativeHandle(ref, () => ({ moveTo: setAim }), []);

  const view = useMemo(
    () => size && { ...('scale' in aim ? aim : cameraFor(aim, size)), ...size },
    [aim, size],
  );

  const settle = useEffectEvent((at: Viewport) => onRegionSettled?.(regionInView(at), 'scale' in aim));
  useEffect(() => {
    if (!view) return;
    const timer = setTimeout(() => settle(view), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [view]);

  return { view, moveCamera: setAim };
}
