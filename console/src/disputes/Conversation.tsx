import type { Contact, DisputeMessage } from '@eight-bells/contract/console/records';
import { consoleRoutes } from '@eight-bells/contract/console/routes';
import { formatDollars } from '@eight-bells/contract/core/money';
import { formatDuration, formatMoment } from '@eight-bells/contract/core/time';
import { Button, Stack, Typography } from '@mui/material';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useApi } from '../api/hooks';
import { LoadState } from '../ui/LoadState';
import { PrivatePhoto } from '../ui/PrivatePhoto';
import { Section } from '../ui/Section';
import { formatEvent } from './formatEvent';

function MessageBody({
  disputeId,
  message: { text, photoUrl, offer, event },
}: {
  disputeId: string;
  message: DisputeMessage;
}) {
  if (!text && !photoUrl && !offer && !event)
    return <Typography color="textSecondary">Removed with the account</Typography>;
  return (
    <>
      {event && (
        <Typography variant="body2" sx={{ fontWeight: 600 }}>
          {formatEvent(event)}
        </Typography>
      )}
      {offer && (
        <>
          <Typography variant="body2" sx={{ fontWeight: 600 }}>
            Offer of {formatDollars(offer.amountCents)} for{' '}
            {formatMoment(offer.startTime, offer.startTimeZone)}, {formatDuration(offer.durationMin)}
          </Typography>
          <Typography variant="body2">{offer.inclusions}</Typography>
        </>
      )}
      {text && <Typography>{text}</Typography>}
      {photoUrl && (
        <PrivatePhoto
          route={consoleRoutes.readMessagePhoto}
          recordId={disputeId}
          photoUrl={photoUrl}
          label="Photo in the conversation"
        />
      )}
    </>
  );
}

export function Conversation({
  disputeId,
  family,
  captain,
}: {
  disputeId: string;
  family: Contact;
  captain: Contact;
}) {
  const api = useApi();
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } = useInfiniteQuery({
    queryKey: ['messages', disputeId],
    queryFn: ({ pageParam }) =>
      api.callApi(consoleRoutes.listMessages, { params: { id: disputeId }, query: { cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    // Each request is audited as a view, so a page refresh does not repeat it.
    staleTime: 'static',
  });
  const messages = data?.pages.flatMap(({ items }) => items).toReversed();
  const senderLabels = new Map<string | null, string>([
    [family.id, `${family.name}, family`],
    [captain.id, `${captain.name}, captain`],
    [null, 'Eight Bells'],
  ]);

  return (
    <Section title="Conversation">
      {hasNextPage && (
        <Button loading={isFetchingNextPage} onClick={() => fetchNextPage()}>
          Show earlier messages
        </Button>
      )}
      {(error || !messages) && <LoadState error={error} refetch={refetch} />}
      {messages?.map((message) => (
        <Stack
          key={message.id}
          spacing={0.5}
          sx={[
            { p: 1.5, borderRadius: 1, border: 1, borderColor: 'divider' },
            message.senderId === captain.id ? { ml: 3, bgcolor: 'background.default' } : { mr: 3 },
          ]}
        >
          <Typography variant="caption" color="textSecondary">
            {senderLabels.get(message.senderId)} · {formatMoment(message.sentAt, message.sentAtZone)}
          </Typography>
          <MessageBody disputeId={disputeId} message={message} />
        </Stack>
      ))}
    </Section>
  );
}
