import { MOST_PRICES, type PriceItem } from '@eight-bells/contract/boats/boat';
import { startingPrice } from '@eight-bells/contract/boats/price';
import { formatDollars } from '@eight-bells/contract/core/money';
import type { ServiceType } from '@eight-bells/contract/core/wire';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { t } from '../../i18n/t';
import { CheckRow } from '../../ui/CheckRow';
import { FactRow } from '../../ui/FactRow';
import { FieldFrame } from '../../ui/FieldFrame';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { useField } from '../../ui/useField';
import { formatService } from '../search/formatters';
import { SERVICE_TYPES } from '../search/serviceOptions';
import { PriceItemSheet } from './PriceItemSheet';

function PriceItemRow({ item, onPress }: { item: PriceItem; onPress: () => void }) {
  const amount = formatDollars(item.amountCents);
  const kind = t(`boats.pricing.kinds.${item.kind}`);
  return (
    <ListRow
      label={item.label}
      detail={item.serviceType ? `${kind} · ${formatService(item.serviceType)}` : kind}
      value={item.unit === 'perGuest' ? t('boats.pricing.perGuest', { amount }) : amount}
      onPress={onPress}
    />
  );
}

export function PricingFields({ draftKey }: { draftKey: string }) {
  const { control, clearErrors } = useFormContext<{ serviceTypes: ServiceType[]; prices: PriceItem[] }>();
  const [serviceTypes, prices] = useWatch({ control, name: ['serviceTypes', 'prices'] });
  const {
    onChange: setServiceTypes,
    attach: servicesRef,
    error: servicesError,
  } = useField(control, 'serviceTypes');
  const { onChange: setPrices, attach: pricesRef, error: pricesError } = useField(control, 'prices');
  // `prices.length` while a new item is being added.
  const [editedIndex, setEditedIndex] = useState<number>();
  const startingPriceCents = startingPrice(prices, serviceTypes);

  function toggleService(service: ServiceType, isOffered: boolean): void {
    setServiceTypes(isOffered ? [...serviceTypes, service] : serviceTypes.filter((type) => type !== service));
    clearErrors('prices');
  }

  function replacePriceItem(index: number, replacements: PriceItem[]): void {
    setPrices([...prices.slice(0, index), ...replacements, ...prices.slice(index + 1)]);
    setEditedIndex(undefined);
  }

  return (
    <>
      <FieldFrame ref={servicesRef} label={t('boats.pricing.services')} error={servicesError}>
        <RowGroup>
          {SERVICE_TYPES.map((service) => (
            <CheckRow
              key={service}
              label={formatService(service)}
              value={serviceTypes.includes(service)}
              onChange={(isOffered) => toggleService(service, isOffered)}
            />
          ))}
        </RowGroup>
      </FieldFrame>
      <FieldFrame
        ref={pricesRef}
        label={t('boats.pricing.prices')}
        hint={t('boats.pricing.pricesHint')}
        error={pricesError}
      >
        <RowGroup>
          {prices.map((item, index) => (
            <PriceItemRow key={index} item={item} onPress={() => setEditedIndex(index)} />
          ))}
          {prices.length < MOST_PRICES && (
            <ListRow
              icon="add"
              label={t('boats.pricing.add')}
              trailing={null}
              onPress={() => setEditedIndex(prices.length)}
            />
          )}
        </RowGroup>
      </FieldFrame>
      {Number.isFinite(startingPriceCents) && (
        <FactRow strong label={t('boats.pricing.startingPrice')} value={formatDollars(startingPriceCents)} />
      )}
      {editedIndex !== undefined && (
        <PriceItemSheet
          boatDraftKey={draftKey}
          item={prices[editedIndex]}
          serviceTypes={serviceTypes}
          onSave={(item) => replacePriceItem(editedIndex, [item])}
          onRemove={() => replacePriceItem(editedIndex, [])}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </>
  );
}
