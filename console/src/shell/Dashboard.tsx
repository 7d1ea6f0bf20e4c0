import type { WaitingCounts } from '@eight-bells/contract/console/records';
import { consoleRoutes } from '@eight-bells/contract/console/routes';
import { MINUTE_MS } from '@eight-bells/contract/core/time';
import ChevronRight from '@mui/icons-material/ChevronRight';
import { List, ListItem, ListItemButton, ListItemText, Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { LinkBase } from 'react-admin';
import { useApi } from '../api/hooks';
import { LoadState } from '../ui/LoadState';
import { Columns, Page } from '../ui/Page';
import { Section } from '../ui/Section';

interface Queue {
  resource: keyof WaitingCounts;
  label: string;
  hint: string;
}

const QUEUE_GROUPS: Record<string, Queue[]> = {
  'Families and captains': [
    { resource: 'captains', label: 'Captains to review', hint: 'New papers and renewals' },
    { resource: 'disputes', label: 'Open disputes', hint: 'Problems reported in the app' },
    { resource: 'bookings', label: 'Bookings at risk', hint: 'Expired insurance or a suspension' },
    { resource: 'orders', label: 'Orders to ship', hint: 'Paid and not yet sent' },
  ],
  Money: [
    { resource: 'payments', label: 'Payments to check', hint: 'Neither confirmed nor declined' },
    { resource: 'refunds', label: 'Refunds still owed', hint: 'Not yet back on the card' },
    { resource: 'payouts', label: 'Failed payouts', hint: 'Not yet in the captain’s bank' },
  ],
};

const WAITING_FILTER = new URLSearchParams({ filter: JSON.stringify({ view: 'waiting' }) }).toString();

function QueueLink({ queue, count }: { queue: Queue; count: number }) {
  return (
    <ListItem disablePadding sx={{ borderTop: 1, borderColor: 'divider' }}>
      <ListItemButton
        component={LinkBase}
        to={`/${queue.resource}?${WAITING_FILTER}`}
        sx={{ gap: 2, px: 1, py: 1.5 }}
      >
        <ListItemText primary={queue.label} secondary={count > 0 ? queue.hint : 'Nothing is waiting'} />
        <Typography
          color={count > 0 ? 'primary' : 'textSecondary'}
          sx={{
            flexShrink: 0,
            fontSize: '2.125rem',
            fontWeight: count > 0 ? 700 : 400,
          }}
        >
          {count.toLocaleString('en-US')}
        </Typography>
        <ChevronRight color="action" />
      </ListItemButton>
    </ListItem>
  );
}

export function Dashboard() {
  const api = useApi();
  const {
    data: counts,
    error,
    refetch,
  } = useQuery({
    queryKey: ['waiting'],
    queryFn: () => api.callApi(consoleRoutes.countWaiting, {}),
    refetchInterval: MINUTE_MS,
    refetchOnWindowFocus: true,
  });
  return (
    <Page title="Waiting for you">
      {error || !counts ? (
        <LoadState error={error} refetch={refetch} />
      ) : (
        <Columns>
          {Object.entries(QUEUE_GROUPS).map(([title, queues]) => (
            <Section key={title} title={title}>
              <List disablePadding>
                {queues.map((queue) => (
                  <QueueLink key={queue.resource} queue={queue} count={counts[queue.resource]} />
                ))}
              </List>
            </Section>
          ))}
        </Columns>
      )}
    </Page>
  );
}
