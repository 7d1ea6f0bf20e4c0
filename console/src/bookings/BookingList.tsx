import type { BookingSummary } from '@eight-bells/contract/console/records';
import { formatDollars } from '@eight-bells/contract/core/money';
import { formatDay } from '@eight-bells/contract/core/time';
import { RecordList, RowLink } from '../ui/RecordList';
import { BookingStatus } from './BookingStatus';

export function BookingList() {
  return (
    <RecordList<BookingSummary>
      title="Bookings"
      searchLabel="Search by family or captain"
      views={{ all: 'All', waiting: 'At risk' }}
      emptyText="There are no bookings in this list."
      columns={{
        Family: ({ familyName }) => <RowLink>{familyName}</RowLink>,
        Trip: ({ date }) => formatDay(date, 'long'),
        'Boat and captain': ({ boatName, captainName }) => `${boatName}, ${captainName}`,
        Paid: ({ amountCents }) => formatDollars(amountCents),
        Status: (booking) => <BookingStatus booking={booking} />,
      }}
    />
  );
}
