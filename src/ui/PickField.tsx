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
  placeholder = t('ui.field.choose'),
  ...wording
}: FieldProps<Values, Output> & { options: readonly Choice<unknown>[]; placeholder?: string }) {
  const { value, onChange, attach, error } = useField(control, name);
  const shown = options.find((option) => option.value === value)?.label;
  return (
    <SheetField
      {...wording}
      ref={attach}
      error={error}
      icon="expand-more"
      shown={shown}
      placeholder={placeholder}
    >
      {(close) => (
        <Sheet title={wording.label} onClose={close}>
          <ChoiceGroup
            label={wording.label}
            options={options}
            value={value}
            onChange={(picked) => {
              onChange(picked);
              close();
            }}
          />
        </Sheet>
      )}
    </SheetField>
  );
}
