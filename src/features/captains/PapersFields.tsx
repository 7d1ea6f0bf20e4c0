import { dayOf, shiftDay } from '@eight-bells/contract/core/time';
import { useFormContext } from 'react-hook-form';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n/t';
import { useUser } from '../../store/session';
import { Card } from '../../ui/Card';
import { DayField } from '../../ui/DayField';
import { NumberedSteps } from '../../ui/NumberedSteps';
import { SectionTitle } from '../../ui/SectionTitle';
import { TextField } from '../../ui/TextField';
import { DocumentPhotoField } from './DocumentPhotoField';
import type { PapersFormValues } from './papersForm';

const OVERVIEW_STEP_KEYS = ['papers', 'boats', 'requests'] as const;

export function ContactFields() {
  const { control } = useFormContext<PapersFormValues>();
  // A proved number changes only with a new code, in Profile.
  const isPhoneProved = useUser()?.phoneProved ?? false;
  const overviewSteps = OVERVIEW_STEP_KEYS.map((key) => ({
    title: t(`captains.contact.steps.${key}.title`),
    body: t(`captains.contact.steps.${key}.body`),
  }));
  return (
    <>
      <TextField
        control={control}
        name="phone"
        label={t('captains.contact.phone')}
        hint={t(isPhoneProved ? 'captains.contact.provedPhoneHint' : 'captains.contact.phoneHint')}
        preset="phone"
        readOnly={isPhoneProved}
      />
      <Card>
        <SectionTitle title={t('captains.contact.overviewTitle')} />
        <NumberedSteps steps={overviewSteps} />
      </Card>
    </>
  );
}

export function LicenseFields() {
  const { control } = useFormContext<PapersFormValues>();
  return (
    <>
      <TextField
        control={control}
        name="licenceNumber"
        label={t('captains.license.number')}
        hint={t('captains.license.numberHint')}
        preset="reference"
      />
      <DocumentPhotoField
        name="licencePhotoUrl"
        label={t('captains.license.photo')}
        hint={t('captains.license.photoHint')}
      />
    </>
  );
}

export function InsuranceFields() {
  const { control } = useFormContext<PapersFormValues>();
  // US zones can be a day behind UTC. The server makes the exact check.
  const earliestExpiry = shiftDay(dayOf(useNow().toISOString()), -1);
  return (
    <>
      <TextField control={control} name="insurer" label={t('captains.insurance.insurer')} preset="title" />
      <TextField
        control={control}
        name="policyNumber"
        label={t('captains.insurance.policyNumber')}
        preset="reference"
      />
      <DayField
        control={control}
        name="policyExpiry"
        label={t('captains.insurance.policyExpiry')}
        min={earliestExpiry}
        years
      />
      <DocumentPhotoField
        name="certificateUrl"
        label={t('captains.insurance.certificate')}
        hint={t('captains.insurance.certificateHint')}
      />
    </>
  );
}
