import type { FieldValues } from 'react-hook-form';
import { t } from '../i18n/t';
import { type Choice, ChoiceGroup } from './ChoiceGroup';
import { Sheet } from './Sheet';
import { SheetField } from './SheetField';
import { type FieldProps, useField } from './useField';

/** One of many options. Where there are few, `ChoiceField` shows them all at once. */
export function PickField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...labelProps
}: FieldProps<Values, Output> & { options: readonly Choice<unknown>[] }) {
  const { value, onChange, attach, error } = useField(control, name);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <SheetField
      {...labelProps}
      ref={attach}
      error={error}
      icon="expand-more"
      shown={selectedLabel}
      placeholder={t('ui.field.choose')}
    >
      {(close) => (
        <Sheet title={labelProps.label} onClose={close}>
          <ChoiceGroup
            label={labelProps.label}
            options={options}
            value={value}
            onChange={(nextValue) => {
              onChange(nextValue);
              close();
            }}
          />
        </Sheet>
      )}
    </SheetField>
  );
}
