import { LIMITS } from '@eight-bells/contract/core/limits';
import { shiftDay } from '@eight-bells/contract/core/time';
import { centsBetween, typedCount, typedDollars } from '@eight-bells/contract/input/amount';
import type { BoatFilters } from '@eight-bells/contract/search/query';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useNow } from '../../../hooks/useNow';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { t } from '../../../i18n/t';
import { ActionButton } from '../../../ui/ActionButton';
import { ChoiceGroup } from '../../../ui/ChoiceGroup';
import { KeyGrid } from '../../../ui/KeyGrid';
import { MonthGrid } from '../../../ui/MonthGrid';
import { Sheet } from '../../../ui/Sheet';
import { TextField } from '../../../ui/TextField';
import { Words } from '../../../ui/Words';
import { buildServiceOptions, SERVICE_TYPES } from '../serviceOptions';

interface FilterSheetProps {
  filters: BoatFilters;
  /** Rendered in the footer while this filter is active. */
  removeButton: ReactNode;
  onApply: (changes: BoatFilters) => void;
  onClose: () => void;
}

const GUEST_KEY_COUNT = 15;
const GUEST_KEYS = Array.from({ length: GUEST_KEY_COUNT }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));
const guestsSchema = z.object({ guests: typedCount.pipe(z.int().min(1).max(LIMITS.boatCapacity)) });
const priceSchema = z.object({ maxPrice: typedDollars.pipe(centsBetween(100, 10_000_000)) });

// Validating on blur would move the footer under a finger that is on its way to Close or Remove.
const FORM_OPTIONS = { mode: 'onSubmit' } as const;

export function GuestsSheet({ filters: { guests }, removeButton, onApply, onClose }: FilterSheetProps) {
  const initialText = guests !== undefined && guests > GUEST_KEY_COUNT ? String(guests) : '';
  const { control, submit } = useSchemaForm(guestsSchema, { guests: initialText }, FORM_OPTIONS);
  const hasText = useWatch({ control, name: 'guests' }) !== '';
  const footer = hasText ? (
    <>
      <ActionButton label={t('search.filter.apply')} onPress={submit(onApply)} />
      {removeButton}
    </>
  ) : (
    removeButton
  );
  return (
    <Sheet title={t('search.filter.guestsTitle')} onClose={onClose} footer={footer}>
      <Words tone="soft">{t('search.filter.guestsHint')}</Words>
      <KeyGrid
        label={t('search.filter.name.guests')}
        columns={5}
        options={GUEST_KEYS}
        value={guests}
        onChange={(count) => onApply({ guests: count })}
      />
      <TextField
        control={control}
        name="guests"
        preset="count"
        label={t('search.filter.largerGroup', { count: GUEST_KEY_COUNT })}
        onSubmitEditing={submit(onApply)}
      />
    </Sheet>
  );
}

export function DateSheet({ filters, removeButton, onApply, onClose }: FilterSheetProps) {
  const today = format(useNow(), 'yyyy-MM-dd');
  return (
    <Sheet title={t('search.filter.dateTitle')} onClose={onClose} footer={removeButton}>
      <Words tone="soft">{t('search.filter.dateHint')}</Words>
      <MonthGrid
        steady
        min={shiftDay(today, 1)}
        max={shiftDay(today, LIMITS.daysAhead)}
        selected={filters.date}
        onPick={(date) => onApply({ date })}
      />
    </Sheet>
  );
}

export function ServiceSheet({ filters, removeButton, onApply, onClose }: FilterSheetProps) {
  return (
    <Sheet title={t('search.filter.serviceTitle')} onClose={onClose} footer={removeButton}>
      <ChoiceGroup
        label={t('search.filter.name.type')}
        options={buildServiceOptions(SERVICE_TYPES)}
        value={filters.type}
        onChange={(type) => onApply({ type })}
      />
    </Sheet>
  );
}

export function PriceSheet({ filters: { maxPrice }, removeButton, onApply, onClose }: FilterSheetProps) {
  const initialText = maxPrice === undefined ? '' : String(maxPrice / 100);
  const { control, submit } = useSchemaForm(priceSchema, { maxPrice: initialText }, FORM_OPTIONS);
  const footer = (
    <>
      <ActionButton label={t('search.filter.apply')} onPress={submit(onApply)} />
      {removeButton}
    </>
  );
  return (
    <Sheet title={t('search.filter.priceTitle')} onClose={onClose} footer={footer}>
      <TextField
        control={control}
        name="maxPrice"
        preset="money"
        label={t('search.filter.priceLabel')}
        hint={t('search.filter.priceHint')}
        onSubmitEditing={submit(onApply)}
      />
    </Sheet>
  );
}
