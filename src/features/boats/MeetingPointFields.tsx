import type { MeetingPoint } from '@eight-bells/contract/boats/meetingPoint';
import { formatDuration } from '@eight-bells/contract/core/time';
import type { Position } from '@eight-bells/contract/core/wire';
import { useFormContext, useWatch } from 'react-hook-form';
import { t } from '../../i18n/t';
import { PickField } from '../../ui/PickField';
import { SectionTitle } from '../../ui/SectionTitle';
import { TextField } from '../../ui/TextField';
import { DockPhotoField } from './DockPhotoField';
import { PinField } from './PinField';

const MAP_MILES_ACROSS = 2;
const ARRIVE_EARLY_PRESET_MINUTES = [0, 10, 15, 20, 30, 45, 60];

function buildArriveEarlyOptions(currentMinutes: number) {
  return [...new Set([...ARRIVE_EARLY_PRESET_MINUTES, currentMinutes])]
    .sort((a, b) => a - b)
    .map((minutes) => ({
      value: minutes,
      label:
        minutes === 0
          ? t('boats.meeting.arriveOnTime')
          : t('boats.meeting.arriveEarlyValue', { duration: formatDuration(minutes) }),
    }));
}

/** Edits `meeting` (the contract's `meetingPoint`) of the enclosing `FormProvider`. */
export function MeetingPointFields({ departurePin }: { departurePin?: Position }) {
  const { control } = useFormContext<{ meeting: MeetingPoint }>();
  const arriveEarlyMin = useWatch({ control, name: 'meeting.arriveEarlyMin' });
  return (
    <>
      <TextField
        control={control}
        name="meeting.address"
        label={t('boats.meeting.address')}
        hint={t('boats.meeting.addressHint')}
        preset="title"
      />
      <TextField
        control={control}
        name="meeting.dock"
        label={t('boats.meeting.dock')}
        preset="title"
        optional
      />
      <TextField
        control={control}
        name="meeting.slip"
        label={t('boats.meeting.slip')}
        preset="reference"
        optional
      />
      <PinField
        control={control}
        latitudeName="meeting.lat"
        longitudeName="meeting.lng"
        near={departurePin}
        milesAcross={MAP_MILES_ACROSS}
        label={t('boats.meeting.pin')}
        hint={t('boats.meeting.pinHint')}
      />
      <PickField
        control={control}
        name="meeting.arriveEarlyMin"
        label={t('boats.meeting.arriveEarly')}
        options={buildArriveEarlyOptions(arriveEarlyMin)}
      />
      <SectionTitle title={t('boats.meeting.findingTitle')} />
      <TextField
        control={control}
        name="meeting.parking"
        label={t('boats.meeting.parking')}
        preset="multiline"
        optional
      />
      <TextField
        control={control}
        name="meeting.gateCode"
        label={t('boats.meeting.gateCode')}
        preset="reference"
        optional
      />
      <TextField
        control={control}
        name="meeting.directions"
        label={t('boats.meeting.directions')}
        preset="multiline"
        optional
      />
      <TextField
        control={control}
        name="meeting.stepFreeRoute"
        label={t('boats.meeting.stepFreeRoute')}
        preset="multiline"
        optional
      />
      <DockPhotoField />
    </>
  );
}
