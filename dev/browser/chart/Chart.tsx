import { type CSSProperties, useEffect, useLayoutEffect, useRef } from 'react';
import type { MapSurfaceProps } from '../../../src/services/mapSurface';
import { chartInks } from '../../../src/theme/chartInks';
import { space } from '../../../src/theme/tokens';
import type { Box, Size } from './camera';
import { ChartPin } from './ChartPin';
import { drawLand } from './drawLand';
import { drawNames } from './drawNames';
import { loadChartData, useChartData } from './geography';
import { useCamera } from './useCamera';
import { useGestures } from './useGestures';
import { ZoomButtons } from './ZoomButtons';

const FILL: CSSProperties = { position: 'absolute', inset: 0, width: '100%', height: '100%' };

function blankSheet(canvas: HTMLCanvasElement | null, { width, height }: Size) {
  const pen = canvas?.getContext('2d');
  if (!pen) return undefined;
  pen.canvas.width = width * devicePixelRatio;
  pen.canvas.height = height * devicePixelRatio;
  pen.scale(devicePixelRatio, devicePixelRatio);
  pen.lineJoin = pen.lineCap = 'round';
  return pen;
}

/** Where the pins and buttons lie, in the frame's own pixels. */
function coveredIn(frame: HTMLElement): Box[] {
  const { x, y } = frame.getBoundingClientRect();
  return Array.from(frame.querySelectorAll(':scope > div'), (element) => {
    const { left, top, width, height } = element.getBoundingClientRect();
    return new DOMRect(left - x, top - y, width, height);
  });
}

/** Stands in for the Google map, which has no browser build and needs the internet. */
export function Chart(props: MapSurfaceProps) {
  const { label, pins, isDark, still, onPress } = props;
  const frame = useRef<HTMLDivElement>(null);
  const landSheet = useRef<HTMLCanvasElement>(null);
  const nameSheet = useRef<HTMLCanvasElement>(null);
  const { geography, towns, isLoading = true } = useChartData();
  const { view, moveCamera } = useCamera(frame, props);
  const { onKeyDown, ...pointing } = useGestures(frame, still ? undefined : view, moveCamera, onPress);
  const inks = chartInks(isDark);

  useEffect(() => void loadChartData(), []);

  useLayoutEffect(() => {
    const pen = view && blankSheet(landSheet.current, view);
    if (pen && geography) drawLand(pen, view, geography, inks);
  }, [view, geography, inks]);

  useLayoutEffect(() => {
    const pen = view && blankSheet(nameSheet.current, view);
    if (pen && frame.current) drawNames(pen, view, towns ?? [], coveredIn(frame.current), inks);
  }, [view, towns, pins, inks]);

  return (
    <div
      ref={frame}
      role={still ? 'img' : 'group'}
      aria-label={label}
      aria-busy={isLoading || !view}
      tabIndex={still ? undefined : 0}
      onKeyDown={onKeyDown}
      style={{ ...FILL, overflow: 'clip', isolation: 'isolate', outlineOffset: -2, background: inks.sea }}
    >
      <canvas ref={landSheet} style={FILL} />
      <canvas
        ref={nameSheet}
        style={still ? FILL : { ...FILL, cursor: 'grab', touchAction: 'none' }}
        {...pointing}
      />
      {view && pins.map((pin) => <ChartPin key={pin.id} pin={pin} view={view} />)}
      {view && !still && (
        <div style={{ position: 'absolute', top: space.md, right: space.md, zIndex: 2 }}>
          <ZoomButtons view={view} isDark={isDark} onMove={moveCamera} />
        </div>
      )}
    </div>
  );
}
