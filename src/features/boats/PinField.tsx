import type { Position } from '@eight-bells/contract/core/wire';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { FieldFrame, type FieldWording } from '../../ui/FieldFrame';
import { useField } from '../../ui/useField';
import { PinPicker } from '../map/PinPicker';

interface PinFieldProps<Values extends FieldValues> extends FieldWording {
  control: Control<Values>;
  /** Errors about the position are reported on this field. */
  latitudeName: FieldPath<Values>;
  longitudeName: FieldPath<Values>;
  near?: Position;
  milesAcross?: number;
}

/** Binds a map pin to a form's latitude and longitude fields. */
export function PinField<Values extends FieldValues>({
  control,
  latitudeName,
  longitudeName,
  near,
  milesAcross,
  ...labelProps
}: PinFieldProps<Values>) {
  const { value: lat, onChange: setLatitude, attach, error } = useField(control, latitudeName);
  const { value: lng, onChange: setLongitude } = useField(control, longitudeName);
  const position = typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;

  function setPosition(nextPosition: Position): void {
    // Latitude goes last, so that its validation sees both new coordinates.
    setLongitude(nextPosition.lng);
    setLatitude(nextPosition.lat);
  }

  return (
    <FieldFrame {...labelProps} ref={attach} error={error}>
      <PinPicker
        label={labelProps.label}
        value={position}
        onChange={setPosition}
        near={near}
        milesAcross={milesAcross}
      />
    </FieldFrame>
  );
}
