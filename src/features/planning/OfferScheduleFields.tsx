import { formatDuration } from '@eight-bells/contract/core/time';
import type { PlannedBoat } from '@eight-bells/contract/planning/boat';
import { OFFER_LIMITS } from '@eight-bells/contract/planning/offer';
import { type Control, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/t';
import { space } from '../../theme/tokens';
import { PickField } from '../../ui/PickField';
import { SectionTitle } from '../../ui/SectionTitle';
import { Stack } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { TimeField } from '../../ui/TimeField';
import { Words } from '../../ui/Words';
import { BoatDayField } from './BoatDayField';
import { type OfferFormOutput, offerFormSchema, type OfferFormValues } from './offerFormValues';

interface OfferScheduleFieldsProps {
  boat: PlannedBoat;
  control: Control<OfferFormValues, unknown, OfferFormOutput>;
}

export function OfferScheduleFields({ boat, control }: OfferScheduleFieldsProps) {
  const durationText = useWatch({ control, name: 'durationMin' });
  const durationMin = offerFormSchema.shape.durationMin.safeParse(durationText).data ?? 0;
  const expiryOptions = Array.from({ length: OFFER_LIMITS.expiryDays }, (_, index) => ({
    value: index + 1,
    label: t('planning.offerForm.days', { count: index + 1 }),
  }));
  return (
    <Stack gap="lg">
      <SectionTitle title={t('planning.offerForm.timeSection')} />
      <BoatDayField control={control} name="date" boatId={boat.id} label={t('planning.field.date')} />
      <TimeField
        control={control}
        name="localTime"
        label={t('planning.field.startTime')}
        hint={t('planning.offerForm.timeHint', { harbor: boat.departureName })}
      />
      <TextField
        control={control}
        name="durationMin"
        label={t('planning.offerForm.duration')}
        preset="count"
        trailing={
          <Words tone="soft" style={styles.duration}>
            {formatDuration(durationMin)}
          </Words>
        }
      />
      <PickField
        control={control}
        name="expiresInDays"
        label={t('planning.offerForm.expiry')}
        hint={t('planning.offerForm.expiryHint')}
        options={expiryOptions}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  duration: { maxWidth: '65%', paddingRight: space.lg, textAlign: 'right' },
});
