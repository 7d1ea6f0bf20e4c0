import type { Position } from '@eight-bells/contract/core/wire';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/t';
import type { MapControls } from '../../services/mapSurface';
import { size, space } from '../../theme/tokens';
import { ActionButton } from '../../ui/ActionButton';
import { Words } from '../../ui/Words';
import { FramedMap } from './FramedMap';
import { PinGlyph } from './PinGlyph';
import { LOWER_48, regionAround } from './regions';

const PIN = <PinGlyph />;

// Five decimal places are about one meter.
const roundDegrees = (degrees: number) => Number(degrees.toFixed(5));

interface PinPickerProps {
  label: string;
  value: Position | null | undefined;
  onChange: (position: Position) => void;
  /** The center of the map while `value` is empty. */
  near?: Position | null;
  milesAcross?: number;
}

export function PinPicker({ label, value, onChange, near, milesAcross = 12 }: PinPickerProps) {
  const target = value ?? near;
  const region = target ? regionAround(target, milesAcross) : LOWER_48;
  const map = useRef<MapControls>(null);
  const center = useRef<Position>(region);
  const displayedPosition = useRef(target);

  // Recenters when `target` changes externally, but not after a tap on the map.
  useEffect(() => {
    if (
      !target ||
      (target.lat === displayedPosition.current?.lat && target.lng === displayedPosition.current.lng)
    )
      return;
    displayedPosition.current = center.current = target;
    map.current?.moveTo(regionAround(target, milesAcross));
  }, [target, milesAcross]);

  function setPin({ lat, lng }: Position) {
    displayedPosition.current = { lat: roundDegrees(lat), lng: roundDegrees(lng) };
    onChange(displayedPosition.current);
  }

  return (
    <View style={styles.picker}>
      <FramedMap
        ref={map}
        height={size.pickerMap}
        label={label}
        initialRegion={region}
        pins={value ? [{ lat: value.lat, lng: value.lng, id: 'pin', label: t('map.pin'), content: PIN }] : []}
        onPress={setPin}
        onRegionSettled={(settledRegion) => (center.current = settledRegion)}
      />
      <Words kind="detail" tone="soft">
        {t(value ? 'map.moveHint' : 'map.dropHint')}
      </Words>
      <ActionButton kind="secondary" label={t('map.useCenter')} onPress={() => setPin(center.current)} />
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: space.sm } });
