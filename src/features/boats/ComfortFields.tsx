import { boarding } from '@eight-bells/contract/boats/boat';
import { useFormContext } from 'react-hook-form';
import { t } from '../../i18n/t';
import { CheckField } from '../../ui/CheckField';
import { ChoiceField } from '../../ui/ChoiceField';
import { FieldFrame } from '../../ui/FieldFrame';
import { RowGroup } from '../../ui/RowGroup';
import { TextField } from '../../ui/TextField';
import type { BoatFormValues } from './boatForm';

export function ComfortFields() {
  const { control } = useFormContext<BoatFormValues['comfort']>();
  const boardingOptions = boarding.options.map((value) => ({
    value,
    label: t(`search.boarding.${value}`),
    detail: t(`search.boardingMeaning.${value}`),
  }));
  return (
    <>
      <ChoiceField
        control={control}
        name="boarding"
        label={t('boats.comfort.boarding')}
        options={boardingOptions}
      />
      <FieldFrame label={t('boats.comfort.aboard')}>
        <RowGroup>
          <CheckField control={control} name="hasRestroom" label={t('boats.comfort.restroom')} />
          <CheckField control={control} name="hasShade" label={t('boats.comfort.shade')} />
        </RowGroup>
      </FieldFrame>
      <TextField
        control={control}
        name="seating"
        label={t('boats.comfort.seating')}
        hint={t('boats.comfort.seatingHint')}
        optional
      />
    </>
  );
}
