import type { OrderStatus } from '@eight-bells/contract/store/order';
import type { Tone } from '../../theme/palettes';
import type { GlyphName } from '../../ui/Glyph';

export const ORDER_STATUS_STYLES: Record<OrderStatus, { tone: Tone; icon: GlyphName }> = {
  paid: { tone: 'info', icon: 'inventory-2' },
  shipped: { tone: 'info', icon: 'local-shipping' },
  delivered: { tone: 'success', icon: 'check-circle-outline' },
  refunded: { tone: 'neutral', icon: 'undo' },
};
