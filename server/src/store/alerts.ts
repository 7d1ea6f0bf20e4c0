import { formatDollars } from '@eight-bells/contract/core/money';
import { formatShippingAddress, type OrderItem, type Shipment } from '@eight-bells/contract/store/order';
import type { Alert } from '../alerts/alertUser';
import type { OrderRow } from './tables';

const buildOrderAlert = (order: OrderRow, subject: string, paragraphs: string[]): Alert => ({
  subject,
  paragraphs,
  sms: `${subject}.`,
  path: `/orders/${order.id}`,
  essential: true,
});

const formatItem = ({ qty, name, priceCents }: OrderItem) =>
  `${qty} × ${name}: ${formatDollars(qty * priceCents)}`;

export function buildReceiptAlert(order: OrderRow): Alert {
  const paragraphs = [
    `Thank you. This is your receipt for order ${order.number}.`,
    order.items.map(formatItem).join('\n'),
    `Total paid: ${formatDollars(order.totalCents)}, including shipping and tax.`,
  ];
  if (order.shippingAddress)
    paragraphs.push(`Shipping address:\n${formatShippingAddress(order.shippingAddress)}`);
  return buildOrderAlert(order, `Your receipt for order ${order.number}`, paragraphs);
}

export const buildShippedAlert = (order: OrderRow, { carrier, trackingNumber }: Shipment): Alert =>
  buildOrderAlert(order, `Order ${order.number} has shipped`, [
    carrier ? `Your order is on its way with ${carrier}.` : 'Your order is on its way.',
    `Tracking number: ${trackingNumber}`,
  ]);

export const buildDeliveredAlert = (order: OrderRow): Alert =>
  buildOrderAlert(order, `Order ${order.number} was delivered`, [
    'Your order was delivered. If anything is not right, please report a problem from the order in the app.',
  ]);

export const buildRefundAlert = (order: OrderRow, amountCents: number): Alert =>
  buildOrderAlert(order, `A refund for order ${order.number} is on its way`, [
    `We are refunding ${formatDollars(amountCents)} to the card that paid for this order.`,
  ]);
