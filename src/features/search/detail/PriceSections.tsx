import type { PriceItem } from '@eight-bells/contract/boats/boat';
import { estimatePrice } from '@eight-bells/contract/boats/price';
import { formatDollars } from '@eight-bells/contract/core/money';
import type { BoatDetail } from '@eight-bells/contract/search/listing';
import { Fragment } from 'react';
import { t } from '../../../i18n/t';
import { Card } from '../../../ui/Card';
import { Divider } from '../../../ui/Divider';
import { FactRow } from '../../../ui/FactRow';
import { Row } from '../../../ui/Row';
import { SectionTitle } from '../../../ui/SectionTitle';
import { Segments } from '../../../ui/Segments';
import { Stack } from '../../../ui/Stack';
import { Stepper } from '../../../ui/Stepper';
import { Words } from '../../../ui/Words';
import { formatService } from '../formatters';
import { getPartyPrice, type Party } from '../party';

const PRICE_KINDS = ['package', 'required', 'extra'] as const;

interface PriceEstimateProps {
  boat: BoatDetail;
  party: Party;
  onChange: (changes: Partial<Party>) => void;
}

function formatEstimateLine({ label, unit, amountCents }: PriceItem, guests: number): string {
  if (unit === 'flat') return label;
  return t('search.boat.perGuestLine', { label, count: guests, price: formatDollars(amountCents) });
}

export function PriceEstimate({ boat, party, onChange }: PriceEstimateProps) {
  const estimate = estimatePrice(boat.prices, party.serviceType, party.guests);
  return (
    <Stack>
      <SectionTitle title={t('search.boat.estimate')} />
      <Card>
        {boat.serviceTypes.length > 1 && (
          <Segments
            label={t('search.filter.name.type')}
            options={boat.serviceTypes.map((value) => ({ value, label: formatService(value) }))}
            value={party.serviceType}
            onChange={(serviceType) => onChange({ serviceType })}
          />
        )}
        <Row spread wrap>
          <Words kind="strong">{t('search.filter.name.guests')}</Words>
          <Stepper
            label={t('search.filter.name.guests')}
            min={1}
            max={boat.capacity}
            value={party.guests}
            onChange={(guests) => onChange({ guests })}
          />
        </Row>
        <Divider />
        {estimate?.lines.map(({ item, costCents }, index) => (
          <FactRow
            key={index}
            label={formatEstimateLine(item, party.guests)}
            value={formatDollars(costCents)}
          />
        ))}
        <Divider />
        <FactRow
          strong
          label={t('search.boat.estimateTotal')}
          value={formatDollars(getPartyPrice(boat, party))}
        />
        <Words kind="detail" tone="soft">
          {t('search.boat.estimateNote')}
        </Words>
      </Card>
    </Stack>
  );
}

function PriceRow({ item, hasSeveralServices }: { item: PriceItem; hasSeveralServices: boolean }) {
  const price = formatDollars(item.amountCents);
  const service = hasSeveralServices && item.serviceType ? formatService(item.serviceType).toLowerCase() : '';
  const isServiceEvident = item.label.toLowerCase().includes(service);
  return (
    <FactRow
      label={isServiceEvident ? item.label : t('search.boat.onlyFor', { label: item.label, service })}
      value={item.unit === 'perGuest' ? t('search.boat.perGuest', { price }) : price}
    />
  );
}

export function PriceList({ boat }: { boat: BoatDetail }) {
  const groups = PRICE_KINDS.map((kind) => ({
    kind,
    items: boat.prices.filter((item) => item.kind === kind),
  }));
  return (
    <Stack>
      <SectionTitle title={t('search.boat.prices')} />
      <Card>
        {groups
          .filter(({ items }) => items.length > 0)
          .map(({ kind, items }, groupIndex) => (
            <Fragment key={kind}>
              {groupIndex > 0 && <Divider />}
              <Words kind="label" role="heading" aria-level={3}>
                {t(`search.boat.priceKind.${kind}`)}
              </Words>
              {items.map((item, index) => (
                <PriceRow key={index} item={item} hasSeveralServices={boat.serviceTypes.length > 1} />
              ))}
            </Fragment>
          ))}
      </Card>
    </Stack>
  );
}
