import type { DisputeSummary } from '@eight-bells/contract/console/records';
import { Typography } from '@mui/material';
import { formatTimestamp } from '../ui/format';
import { RecordList, RowLink } from '../ui/RecordList';
import { DisputeStatus } from './DisputeStatus';

const SUBJECT_LABELS = { booking: 'A booking', order: 'An order', conversation: 'A conversation' };

export function DisputeList() {
  return (
    <RecordList<DisputeSummary>
      title="Disputes"
      searchLabel="Search by who reported it"
      views={{ waiting: 'Open', all: 'All' }}
      emptyText="There are no disputes in this list. Problems reported in the app arrive here."
      columns={{
        'Reported by': ({ reporterName }) => <RowLink>{reporterName}</RowLink>,
        About: ({ subject, description }) => (
          <>
            {SUBJECT_LABELS[subject]}
            <Typography variant="body2" color="textSecondary" noWrap sx={{ maxWidth: { xs: 140, lg: 400 } }}>
              {description}
            </Typography>
          </>
        ),
        Reported: ({ createdAt }) => formatTimestamp(createdAt),
        Status: (dispute) => <DisputeStatus dispute={dispute} />,
      }}
    />
  );
}
