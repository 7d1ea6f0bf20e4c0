import type { PricedBoat } from '@eight-bells/contract/search/listing';
import { searchRoutes } from '@eight-bells/contract/search/routes';
import { useLayout } from '../../hooks/useLayout';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n/t';
import { describeFailure } from '../../services/failure';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';
import { Columns } from './Columns';
import { LinkedBoatCard } from './LinkedBoatCard';
import { getPartyPrice, resolveParty } from './party';
import { useRequestPrefill } from './searchStore';
import { ShortlistButton } from './ShortlistButton';
import type { ShortlistEntry } from './shortlistStore';

function ListedBoatCard({ boat, compact }: { boat: PricedBoat; compact: boolean }) {
  const prefill = useRequestPrefill();
  const party = resolveParty(boat, prefill);
  return (
    <LinkedBoatCard
      compact={compact}
      boat={{ ...boat, startingPriceCents: getPartyPrice(boat, party), distanceMiles: null }}
      guests={prefill.guests === undefined ? undefined : party.guests}
    />
  );
}

function UnavailableBoatCard({ entry, status }: { entry: ShortlistEntry; status: string }) {
  return (
    <Card>
      <Row gap="md">
        <ShortlistButton boat={entry} />
        <Stack gap="hair" grow>
          <Words kind="strong">{entry.name}</Words>
          <Words kind="detail" tone="soft">
            {status}
          </Words>
        </Stack>
      </Row>
    </Card>
  );
}

export function ShortlistCards({
  entries,
  compact = false,
}: {
  entries: ShortlistEntry[];
  compact?: boolean;
}) {
  const { twoPanes } = useLayout();
  const ids = entries.map(({ id }) => id).join(',');
  const query = useRead(searchRoutes.shortlist, { query: { ids } }, { keepPrevious: true });

  function describeMissingBoat(): string {
    if (query.isError) return describeFailure(query.error);
    return t(query.isPending || query.isPlaceholderData ? 'ui.loading' : 'search.shortlist.unlisted');
  }

  return (
    <Columns count={twoPanes ? 2 : 1}>
      {entries.map((entry) => {
        const boat = query.data?.items.find(({ id }) => id === entry.id);
        if (boat) return <ListedBoatCard key={entry.id} boat={boat} compact={compact} />;
        return <UnavailableBoatCard key={entry.id} entry={entry} status={describeMissingBoat()} />;
      })}
    </Columns>
  );
}
