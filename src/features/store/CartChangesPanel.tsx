import { formatDollars } from '@eight-bells/contract/core/money';
import { t } from '../../i18n/t';
import { StatusPanel } from '../../ui/StatusPanel';
import type { CartChange } from './useCartChanges';

function describeChange({ previous, current: { name, qty, priceCents } }: CartChange): string[] {
  if (qty === 0) return [t('store.changes.soldOut', { name })];
  const sentences = [];
  if (qty < previous.qty) sentences.push(t('store.changes.stockLow', { name, qty }));
  if (priceCents !== previous.priceCents) {
    const prices = { price: formatDollars(priceCents), previousPrice: formatDollars(previous.priceCents) };
    sentences.push(t('store.changes.price', { name, ...prices }));
  }
  return sentences;
}

interface CartChangesPanelProps {
  title: string;
  changes: readonly CartChange[];
  onAccept: () => void;
}

/** The accept button is here and not in the footer, where the second tap of a double tap would pay. */
export function CartChangesPanel({ title, changes, onAccept }: CartChangesPanelProps) {
  const body = changes.flatMap(describeChange).join('\n');
  return (
    <StatusPanel
      role="alert"
      tone="caution"
      title={title}
      body={body}
      action={{ label: t('store.changes.accept'), onPress: onAccept }}
    />
  );
}
