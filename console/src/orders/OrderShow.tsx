import type { OrderDetail } from '@eight-bells/contract/console/records';
import { consoleRoutes } from '@eight-bells/contract/console/routes';
import { shipment } from '@eight-bells/contract/store/order';
import { z } from 'zod';
import { useAction } from '../api/hooks';
import { ActionDialog, EMPTY_SCHEMA } from '../ui/ActionDialog';
import { Page } from '../ui/Page';
import { RecordLoader } from '../ui/RecordLoader';
import { buildAmountSchema, RefundAmountInput } from '../ui/RefundFields';
import { StringInput } from '../ui/SchemaForm';
import { StatusChip } from '../ui/StatusChip';
import { ORDER_STATUSES, OrderSections } from './OrderSections';

function OrderActions({ order }: { order: OrderDetail }) {
  const shipOrder = useAction(consoleRoutes.shipOrder);
  const deliverOrder = useAction(consoleRoutes.deliverOrder);
  const refundOrder = useAction(consoleRoutes.refundOrder);
  const { status, carrier, trackingNumber, refundCents } = order;
  const params = { id: order.id };
  const refundableCents = order.totalCents - refundCents;
  return (
    <>
      {refundableCents > 0 && (
        <ActionDialog
          label="Refund"
          title="Refund this order?"
          description="The money goes back to the card that paid. Stock is not changed."
          successMessage="The refund is on its way."
          schema={z.object({ amountCents: buildAmountSchema(1, refundableCents) })}
          onSubmit={(values) =>
            refundOrder({ params, body: { ...values, previousRefundCents: refundCents } })
          }
        >
          <RefundAmountInput refundableCents={refundableCents} />
        </ActionDialog>
      )}
      {(status === 'paid' || status === 'shipped') && (
        <ActionDialog
          isPrimary={status === 'paid'}
          label={status === 'paid' ? 'Mark shipped' : 'Correct tracking'}
          title="Tracking details"
          description="The buyer gets these by email and sees them in the app."
          successMessage="The tracking details are saved."
          schema={shipment}
          defaultValues={{ carrier, trackingNumber }}
          onSubmit={(body) => shipOrder({ params, body })}
        >
          <StringInput source="carrier" label="Carrier (optional)" />
          <StringInput source="trackingNumber" label="Tracking number" />
        </ActionDialog>
      )}
      {status === 'shipped' && (
        <ActionDialog
          isPrimary
          label="Mark delivered"
          title="Mark this order delivered?"
          description="The buyer is told by email."
          successMessage="The order is marked delivered."
          schema={EMPTY_SCHEMA}
          onSubmit={() => deliverOrder({ params })}
        />
      )}
    </>
  );
}

export function OrderShow() {
  return (
    <RecordLoader<OrderDetail> listLabel="Orders">
      {(order) => (
        <Page
          title={`Order ${order.number}`}
          status={<StatusChip {...ORDER_STATUSES[order.status]} />}
          actions={<OrderActions order={order} />}
        >
          <OrderSections order={order} />
        </Page>
      )}
    </RecordLoader>
  );
}
