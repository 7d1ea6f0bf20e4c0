import { formatDay } from '@eight-bells/contract/core/time';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { t } from '../i18n/t';
import { ActionButton } from './ActionButton';
import { MonthGrid, type MonthGridProps } from './MonthGrid';
import { Sheet } from './Sheet';
import { SheetField } from './SheetField';
import { type FieldProps, useField } from './useField';

interface DayFieldOptions extends Omit<MonthGridProps, 'selected' | 'onPick'> {
  /** Shown under the calendar, such as why some days are unavailable. */
  legend?: ReactNode;
}

/** Holds "YYYY-MM-DD", or "" for no date. */
export function DayField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  optional,
  legend,
  ...gridProps
}: FieldProps<Values, Output> & DayFieldOptions) {
  const { value, onChange, attach, error } = useField(control, name);
  const day = typeof value === 'string' && value ? value : undefined;
  return (
    <SheetField
      ref={attach}
      label={label}
      hint={hint}
      optional={optional}
      error={error}
      icon="event"
      shown={day && formatDay(day)}
      placeholder={t('ui.day.choose')}
    >
      {(close) => {
        const selectDate = (date: string) => {
          onChange(date);
          close();
        };
        const clearButton = optional && day && (
          <ActionButton kind="secondary" label={t('ui.field.clear')} onPress={() => selectDate('')} />
        );
        return (
          <Sheet title={label} onClose={close} footer={clearButton}>
            <MonthGrid {...gridProps} selected={day} onPick={selectDate} steady />
            {legend}
          </Sheet>
        );
      }}
    </SheetField>
  );
}
