import type { Position } from '@eight-bells/contract/core/wire';
import { useMemo } from 'react';
import { t } from '../../i18n/t';
import { size } from '../../theme/tokens';
import { FramedMap } from './FramedMap';
import { PinGlyph } from './PinGlyph';
import { regionAround } from './regions';

interface PlaceMapProps {
  position: Position;
  /** The place's name. */
  label: string;
  milesAcross?: number;
}

/** A small non-interactive map of a departure point or a meeting point. */
export function PlaceMap({ position: { lat, lng }, label, milesAcross = 9 }: PlaceMapProps) {
  const pins = useMemo(() => [{ id: 'place', lat, lng, label, content: <PinGlyph /> }], [lat, lng, label]);
  return (
    <FramedMap
      key={`${lat},${lng}`}
      still
      height={size.inlineMap}
      label={t('map.showing', { place: label })}
      initialRegion={regionAround({ lat, lng }, milesAcross)}
      pins={pins}
    />
  );
}
