import type { Position } from '@eight-bells/contract/core/wire';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/t';
import type { MapControls } from '../../services/mapSurface';
import { space } from '../../theme/tokens';
import { ActionButton } from '../../ui/ActionButton';
import { Words } from '../../ui/Words';
import { FramedMap } from './FramedMap';
import { PinGlyph } from './PinGlyph';
import { LOWER_48, regionAround } from './regions';

const HEIGHT = 300;
const PIN = <PinGlyph />;

// About a meter, which is finer than a fingertip can point.
const rounded = (degrees: number) => Number(degrees.toFixed(5));

interface PinPickerProps {
  label: string;
  value: Position | null | undefined;
  onChange: (position: Position) => void;
  /** Where to look until there is a pin. */
  near?: Position | null;
  milesAcross?: number;
}

export function PinPicker({ label, value, onChange, near, milesAcross = 12 }: PinPickerProps) {
  const focus = value ?? near;
  const region = focus ? regionAround(focus, milesAcross) : LOWER_48;
  const map = useRef<MapControls>(null);
  const center = useRef<Position>(region);
  const inView = useRef(focus);

  // The map follows a place that was chosen elsewhere, and holds still under a tap.
  useEffect(() => {
    if (!focus || (focus.lat === inView.current?.lat && focus.lng === inView.current.lng)) return;
    inView.current = center.current = focus;
    map.current?.moveTo(regionAround(focus, milesAcross));
  }, [focus, milesAcross]);

  function drop({ lat, lng }: Position) {
    inView.current = { lat: rounded(lat), lng: rounded(lng) };
    onChange(inView.current);
  }

  return (
    <View style={styles.picker}>
      <FramedMap
        ref={map}
        height={HEIGHT}
        label={label}
        initialRegion={region}
        pins={value ? [{ lat: value.lat, lng: value.lng, id: 'pin', label: t('map.pin'), content: PIN }] : []}
        onPress={drop}
        onRegionSettled={(settled) => (center.current = settled)}
      />
      <Words kind="detail" tone="soft">
        {t(value ? 'map.moveHint' : 'map.dropHint')}
      </Words>
      <ActionButton kind="secondary" label={t('map.useCenter')} onPress={() => drop(center.current)} />
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: space.sm } });
