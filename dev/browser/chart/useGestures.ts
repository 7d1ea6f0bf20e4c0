import type { Position } from '@eight-bells/contract/core/wire';
import {
  type DOMAttributes,
  type PointerEvent,
  type RefObject,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import { type Camera, dragged, type Point, positionAt, type Viewport, zoomed } from './camera';

const TAP_SLOP = 5;
const WHEEL_PER_DOUBLING = 240;
const ARROWS: Record<string, Point> = {
  ArrowLeft: { x: 80, y: 0 },
  ArrowRight: { x: -80, y: 0 },
  ArrowUp: { x: 0, y: 80 },
  ArrowDown: { x: 0, y: -80 },
};

const pixelOf = ({ nativeEvent }: PointerEvent): Point => ({
  x: nativeEvent.offsetX,
  y: nativeEvent.offsetY,
});

/** Drag, tap, wheel and arrow keys. With no `view` it listens to nothing. */
export function useGestures(
  frame: RefObject<HTMLElement | null>,
  view: Viewport | undefined,
  onMove: (camera: Camera) => void,
  onTap?: (position: Position) => void,
): DOMAttributes<HTMLElement> {
  const drag = useRef<{ from: Point; camera: Camera; hasMoved: boolean }>(undefined);

  const onWheel = useEffectEvent((event: WheelEvent, { left, top }: DOMRect) => {
    if (!view) return;
    event.preventDefault();
    const pixel = { x: event.clientX - left, y: event.clientY - top };
    onMove(zoomed(view, 2 ** (-event.deltaY / WHEEL_PER_DOUBLING), pixel));
  });
  useEffect(() => {
    const element = frame.current;
    if (!element) return;
    // React's own wheel listener is passive, and so cannot keep the page from scrolling.
    const listener = (event: WheelEvent) => onWheel(event, element.getBoundingClientRect());
    element.addEventListener('wheel', listener, { passive: false });
    return () => element.removeEventListener('wheel', listener);
  }, [frame]);

  if (!view) return {};
  return {
    onPointerDown(event) {
      if (event.button !== 0) return;
      event.currentTarget.setPointerCapture(event.pointerId);
      drag.current = { from: pixelOf(event), camera: view, hasMoved: false };
    },
    onPointerMove(event) {
      if (!drag.current) return;
      const { x, y } = pixelOf(event);
      const by = { x: x - drag.current.from.x, y: y - drag.current.from.y };
      drag.current.hasMoved ||= Math.hypot(by.x, by.y) > TAP_SLOP;
      if (drag.current.hasMoved) onMove(dragged(drag.current.camera, by));
    },
    onPointerUp(event) {
      if (drag.current?.hasMoved === false) onTap?.(positionAt(view, pixelOf(event)));
    },
    onLostPointerCapture() {
      drag.current = undefined;
    },
    onKeyDown(event) {
      const step = ARROWS[event.key];
      if (!step) return;
      event.preventDefault();
      onMove(dragged(view, step));
    },
  };
}
