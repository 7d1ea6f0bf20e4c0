import { boatRoutes } from '@eight-bells/contract/boats/routes';
import { LIMITS } from '@eight-bells/contract/core/limits';
import type { RouteInput } from '@eight-bells/contract/core/route';
import { milesBetween } from '@eight-bells/contract/search/distance';
import { type Place, placeLabel } from '@eight-bells/contract/search/place';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n/t';
import { describeFailure } from '../../services/failure';
import { runtime } from '../../services/runtime';
import { FactRow } from '../../ui/FactRow';
import { StatusPanel } from '../../ui/StatusPanel';
import { TextField } from '../../ui/TextField';
import { useField } from '../../ui/useField';
import { PlaceField } from '../search/PlaceField';
import { type BoatFormValues, getPin, SECTION_SCHEMAS } from './boatForm';
import { PinField } from './PinField';

type DepartureValues = BoatFormValues['departure'];

/** Rejects with the server's field errors when the pin is too far from the home city. */
export async function validateDeparture(values: DepartureValues): Promise<void> {
  const { departureName, ...query } = SECTION_SCHEMAS.departure.parse(values);
  await runtime().api.call(boatRoutes.departureZone, { query });
}

function DepartureTimeZone({ query }: RouteInput<typeof boatRoutes.departureZone>) {
  const { data: zone, error } = useRead(boatRoutes.departureZone, { query }, { keepPrevious: true });
  if (error) return <StatusPanel role="status" tone="caution" body={describeFailure(error)} />;
  if (!zone) return null;
  return (
    <FactRow
      icon="schedule"
      label={t('boats.departure.timeZone')}
      value={t('boats.departure.timeZoneValue', { zone: zone.timeZoneName })}
    />
  );
}

export function DepartureFields() {
  const { control, setValue, clearErrors } = useFormContext<DepartureValues>();
  const { errors } = useFormState({ control, name: 'lat' });
  const [city, state, lat, lng] = useWatch({ control, name: ['city', 'state', 'lat', 'lng'] });
  const { attach: cityRef, error: cityError } = useField(control, 'city');
  const pin = getPin({ lat, lng });

  function selectHomeCity(place: Place): void {
    setValue('state', place.state);
    setValue('city', place.name);
    if (!pin || milesBetween(pin, place) > LIMITS.searchRadiusMiles) {
      setValue('lng', place.lng);
      setValue('lat', place.lat);
    }
    clearErrors(['city', 'lat']);
  }

  return (
    <>
      <PlaceField
        ref={cityRef}
        label={t('boats.departure.city')}
        hint={t('boats.departure.cityHint')}
        error={cityError && t('boats.departure.cityRequired')}
        value={city && placeLabel({ name: city, state })}
        onSelect={selectHomeCity}
        onChangeText={() => setValue('city', '')}
      />
      <TextField control={control} name="departureName" label={t('boats.departure.name')} preset="title" />
      <PinField
        control={control}
        latitudeName="lat"
        longitudeName="lng"
        label={t('boats.departure.pin')}
        hint={t('boats.departure.pinHint')}
      />
      {pin && city !== '' && !errors.lat && <DepartureTimeZone query={{ city, state, ...pin }} />}
    </>
  );
}
