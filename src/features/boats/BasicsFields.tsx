import { DESCRIPTION_LENGTH } from '@eight-bells/contract/boats/boat';
import { useFormContext } from 'react-hook-form';
import { t } from '../../i18n/t';
import { TextField } from '../../ui/TextField';
import type { BoatFormValues } from './boatForm';

export function BasicsFields() {
  const { control } = useFormContext<BoatFormValues['basics']>();
  return (
    <>
      <TextField control={control} name="name" label={t('boats.basics.name')} preset="title" />
      <TextField
        control={control}
        name="capacity"
        label={t('boats.basics.capacity')}
        hint={t('boats.basics.capacityHint')}
        preset="count"
      />
      <TextField
        control={control}
        name="description"
        label={t('boats.basics.description')}
        hint={t('boats.basics.descriptionHint')}
        preset="multiline"
        limit={DESCRIPTION_LENGTH}
        optional
      />
    </>
  );
}
