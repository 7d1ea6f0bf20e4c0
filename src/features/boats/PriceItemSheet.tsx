import { type PriceItem, priceItem } from '@eight-bells/contract/boats/boat';
import { formatDollars } from '@eight-bells/contract/core/money';
import type { ServiceType } from '@eight-bells/contract/core/wire';
import { typedDollars } from '@eight-bells/contract/input/amount';
import type { z } from 'zod';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { t } from '../../i18n/t';
import { ActionButton } from '../../ui/ActionButton';
import { ChoiceField } from '../../ui/ChoiceField';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { formatService } from '../search/formatters';

const priceItemForm = priceItem.extend({ amountCents: typedDollars.pipe(priceItem.shape.amountCents) });

interface PriceItemSheetProps {
  boatDraftKey: string;
  /** Undefined for a new item. */
  item: PriceItem | undefined;
  serviceTypes: ServiceType[];
  onSave: (item: PriceItem) => void;
  onRemove: () => void;
  onClose: () => void;
}

function buildDefaultValues(
  item: PriceItem | undefined,
  serviceTypes: ServiceType[],
): z.input<typeof priceItemForm> {
  if (item) return { ...item, amountCents: formatDollars(item.amountCents).replace('$', '') };
  // Defaults to one service, so that a burial never inherits a scattering package's price by omission.
  const serviceType = serviceTypes[0] ?? null;
  return { label: '', amountCents: '', unit: 'flat', kind: 'package', serviceType };
}

export function PriceItemSheet({
  boatDraftKey,
  item,
  serviceTypes,
  onSave,
  onRemove,
  onClose,
}: PriceItemSheetProps) {
  const form = useSchemaForm(priceItemForm, buildDefaultValues(item, serviceTypes));
  const { control, submit, formState } = form;
  const clearDraft = useFormDraft(`price/${boatDraftKey}/${item?.label ?? ''}`, form);

  function handleSave(savedItem: PriceItem): void {
    clearDraft();
    onSave(savedItem);
  }

  function handleRemove(): void {
    clearDraft();
    onRemove();
  }

  function handleClose(): void {
    clearDraft();
    onClose();
  }

  const unitOptions = priceItem.shape.unit.options.map((value) => ({
    value,
    label: t(`boats.pricing.units.${value}`),
  }));
  const kindOptions = priceItem.shape.kind.unwrap().options.map((value) => ({
    value,
    label: t(`boats.pricing.kinds.${value}`),
    detail: t(`boats.pricing.kindDetails.${value}`),
  }));
  const serviceOptions = [
    ...serviceTypes.map((value) => ({ value, label: formatService(value) })),
    { value: null, label: t('boats.pricing.everyService') },
  ];
  return (
    <Sheet
      title={t(item ? 'boats.pricing.edit' : 'boats.pricing.add')}
      dirty={formState.isDirty}
      onClose={handleClose}
      footer={<ActionButton label={t('boats.pricing.save')} onPress={submit(handleSave)} />}
    >
      <TextField
        control={control}
        name="label"
        label={t('boats.pricing.label')}
        hint={t('boats.pricing.labelHint')}
      />
      <TextField control={control} name="amountCents" label={t('boats.pricing.amount')} preset="money" />
      <ChoiceField control={control} name="unit" label={t('boats.pricing.unit')} options={unitOptions} />
      <ChoiceField
        control={control}
        name="serviceType"
        label={t('boats.pricing.service')}
        options={serviceOptions}
      />
      <ChoiceField control={control} name="kind" label={t('boats.pricing.kind')} options={kindOptions} />
      {item && <ActionButton kind="danger" label={t('boats.pricing.remove')} onPress={handleRemove} />}
    </Sheet>
  );
}
