import { formatTime } from '@eight-bells/contract/core/time';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { t } from '../i18n/t';
import { ActionButton } from './ActionButton';
import { KeyGrid } from './KeyGrid';
import { Sheet } from './Sheet';
import { SheetField } from './SheetField';
import { type FieldProps, useField } from './useField';
import { Words } from './Words';

const NOON = 12;
const HOURS = Array.from({ length: NOON }, (_, index) => ({
  value: (index + 1) % NOON,
  label: String(index + 1),
}));

const twoDigits = (number: number) => String(number).padStart(2, '0');
const inWords = (time: string) => formatTime(`2000-01-01T${time}:00+00:00`);

interface TimeSheetProps {
  title: string;
  start: string;
  minuteStep: number;
  onPick: (time: string) => void;
  onClose: () => void;
}

function TimeSheet({ title, start, minuteStep, onPick, onClose }: TimeSheetProps) {
  const [startHour = 0, startMinute = 0] = start.split(':').map(Number);
  const [hour, setHour] = useState(startHour % NOON);
  const [minute, setMinute] = useState(startMinute);
  const [half, setHalf] = useState(startHour < NOON ? 0 : NOON);

  const time = `${twoDigits(half + hour)}:${twoDigits(minute)}`;
  const minutes = Array.from({ length: 60 / minuteStep }, (_, index) => ({
    value: index * minuteStep,
    label: `:${twoDigits(index * minuteStep)}`,
  }));
  const halves = [
    { value: 0, label: t('ui.time.am') },
    { value: NOON, label: t('ui.time.pm') },
  ];
  const finish = () => {
    onPick(time);
    onClose();
  };
  return (
    <Sheet title={title} onClose={onClose} footer={<ActionButton label={t('ui.done')} onPress={finish} />}>
      <Words kind="readout" centered>
        {inWords(time)}
      </Words>
      <KeyGrid label={t('ui.time.hour')} options={HOURS} value={hour} onChange={setHour} columns={6} />
      <KeyGrid
        label={t('ui.time.minutes')}
        options={minutes}
        value={minute}
        onChange={setMinute}
        columns={Math.min(minutes.length, 6)}
      />
      <KeyGrid label={t('ui.time.half')} options={halves} value={half} onChange={setHalf} columns={2} />
    </Sheet>
  );
}

/** Holds a 24-hour "HH:MM", or "" for no time. */
export function TimeField<Values extends FieldValues, Output>({
  control,
  name,
  minuteStep = 15,
  ...wording
}: FieldProps<Values, Output> & { minuteStep?: 5 | 10 | 15 | 30 }) {
  const { value, onChange, attach, error } = useField(control, name);
  const time = typeof value === 'string' && value ? value : undefined;
  return (
    <SheetField
      {...wording}
      ref={attach}
      error={error}
      icon="schedule"
      shown={time && inWords(time)}
      placeholder={t('ui.time.choose')}
    >
      {(close) => (
        <TimeSheet
          title={wording.label}
          start={time ?? '09:00'}
          minuteStep={minuteStep}
          onPick={onChange}
          onClose={close}
        />
      )}
    </SheetField>
  );
}
