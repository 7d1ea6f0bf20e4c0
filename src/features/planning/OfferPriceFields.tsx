import { listExtras } from '@eight-bells/contract/boats/price';
import { formatDollars } from '@eight-bells/contract/core/money';
import { splitFare } from '@eight-bells/contract/payments/fee';
import type { TripRequest } from '@eight-bells/contract/planning/request';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { t } from '../../i18n/t';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { FactRow } from '../../ui/FactRow';
import { Row } from '../../ui/Row';
import { SectionTitle } from '../../ui/SectionTitle';
import { Stack } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { Words } from '../../ui/Words';
import { splitInclusions } from './offerChanges';
import {
  estimateRequest,
  formatAmountInput,
  type OfferFormOutput,
  offerFormSchema,
  type OfferFormValues,
} from './offerFormValues';

function FeeBreakdown({ amountCents }: { amountCents: number }) {
  const { feeCents, netCents } = splitFare(amountCents);
  return (
    <Card>
      <Stack gap="xs">
        <FactRow label={t('planning.offerForm.fee')} value={formatDollars(-feeCents)} />
        <FactRow label={t('planning.offerForm.net')} value={formatDollars(netCents)} strong />
      </Stack>
    </Card>
  );
}

interface OfferPriceFieldsProps {
  request: TripRequest;
  form: UseFormReturn<OfferFormValues, unknown, OfferFormOutput>;
}

export function OfferPriceFields({ request, form: { control, setValue } }: OfferPriceFieldsProps) {
  const [amountText, inclusions] = useWatch({ control, name: ['amountCents', 'inclusions'] });
  const amountCents = offerFormSchema.shape.amountCents.safeParse(amountText).data;
  const includedItems = splitInclusions(inclusions);
  const estimate = estimateRequest(request);
  const extras = listExtras(request.boat.prices, request.serviceType, request.groupSize);

  function toggleExtra(label: string, costCents: number) {
    const isIncluded = includedItems.includes(label);
    const items = isIncluded ? includedItems.filter((item) => item !== label) : [...includedItems, label];
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('inclusions', items.join('\n'), options);
    if (amountCents === undefined) return;
    const totalCents = Math.max(0, amountCents + (isIncluded ? -costCents : costCents));
    setValue('amountCents', formatAmountInput(totalCents), options);
  }

  return (
    <Stack gap="lg">
      <SectionTitle title={t('planning.field.price')} />
      <TextField
        control={control}
        name="amountCents"
        label={t('planning.offerForm.amount')}
        hint={
          estimate
            ? t('planning.offerForm.estimate', { amount: formatDollars(estimate.totalCents) })
            : undefined
        }
        preset="money"
      />
      <FeeBreakdown amountCents={amountCents ?? 0} />
      <TextField
        control={control}
        name="inclusions"
        label={t('planning.offerForm.inclusions')}
        hint={t('planning.offerForm.inclusionsHint')}
        preset="multiline"
      />
      {extras.length > 0 && (
        <Stack gap="sm">
          <Words kind="label">{t('planning.offerForm.extras')}</Words>
          <Row wrap>
            {extras.map(({ item: { label }, costCents }, index) => (
              <Chip
                key={index}
                label={t('planning.offerForm.extra', { label, amount: formatDollars(costCents) })}
                icon={includedItems.includes(label) ? 'check' : 'add'}
                selected={includedItems.includes(label)}
                onPress={() => toggleExtra(label, costCents)}
              />
            ))}
          </Row>
        </Stack>
      )}
    </Stack>
  );
}
