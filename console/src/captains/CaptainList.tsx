import type { CaptainSummary } from '@eight-bells/contract/console/records';
import { formatDay } from '@eight-bells/contract/core/time';
import { formatTimestamp } from '../ui/format';
import { RecordList, RowLink } from '../ui/RecordList';
import { CaptainStatus } from './CaptainStatus';

export function CaptainList() {
  return (
    <RecordList<CaptainSummary>
      title="Captains"
      searchLabel="Search by name or email"
      views={{ waiting: 'To review', suspended: 'Suspended', all: 'All' }}
      emptyText="There are no captains in this list."
      columns={{
        Captain: ({ name }) => <RowLink>{name}</RowLink>,
        Status: (captain) => <CaptainStatus captain={captain} />,
        'Insured through': ({ policyExpiry }) => formatDay(policyExpiry, 'long'),
        'Papers sent': ({ submittedAt }) => formatTimestamp(submittedAt),
      }}
    />
  );
}
