import type { Booking } from '@eight-bells/contract/bookings/booking';
import { t } from '../../i18n/t';
import { FactRow } from '../../ui/FactRow';

export function RequestNotes({ booking: { mobilityNeeds, wishes } }: { booking: Booking }) {
  return (
    <>
      {mobilityNeeds ? (
        <FactRow icon="accessible" label={t('planning.field.mobilityNeeds')} value={mobilityNeeds} />
      ) : null}
      {wishes ? <FactRow icon="notes" label={t('planning.field.wishes')} value={wishes} /> : null}
    </>
  );
}
