import { Box, Button, Card, Tab, Tabs, Typography } from '@mui/material';
import type { MouseEvent, ReactNode } from 'react';
import {
  DataTable,
  FilterLiveForm,
  InfiniteListBase,
  Link,
  type RaRecord,
  TextInput,
  useGetPathForRecord,
  useInfinitePaginationContext,
  useListContext,
} from 'react-admin';
import { LoadState } from './LoadState';
import { Page, type PageProps } from './Page';

const PAGE_SIZE = 25;
// Overrides the default notification. The error is shown in place instead.
const QUERY_OPTIONS = { onError: () => undefined };

interface Filter {
  q?: string;
  view?: string;
}

interface ToolbarProps {
  searchLabel: string;
  /** Tab labels by the value of the `view` query parameter. The first is the default. */
  views?: Record<string, string>;
}

interface TableProps<Item> {
  /** Cell renderers by column heading. */
  columns: Record<string, (record: Item) => ReactNode>;
  emptyText: string;
}

function ListToolbar({ searchLabel, views }: ToolbarProps) {
  const list = useListContext();
  const filter = list.filterValues as Filter;
  return (
    <Box
      sx={{
        display: 'flex',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: 1,
        px: 2,
        py: 1.5,
        borderBottom: 1,
        borderColor: 'divider',
      }}
    >
      {views && (
        <Tabs
          value={filter.view ?? 'all'}
          onChange={(_event, view: string) => list.setFilters({ ...filter, view })}
        >
          {Object.entries(views).map(([view, label]) => (
            <Tab key={view} value={view} label={label} />
          ))}
        </Tabs>
      )}
      <Box sx={{ flex: '0 1 400px' }}>
        <FilterLiveForm>
          <TextInput source="q" type="search" label={searchLabel} helperText={false} size="medium" />
        </FilterLiveForm>
      </Box>
    </Box>
  );
}

function ListTable<Item extends RaRecord>({ columns, emptyText }: TableProps<Item>) {
  const list = useListContext<Item>();
  const { hasNextPage, fetchNextPage, isFetchingNextPage } = useInfinitePaginationContext();
  if (list.error || !list.data) return <LoadState error={list.error} refetch={list.refetch} />;
  if (list.data.length === 0) {
    return (
      <Typography color="textSecondary" sx={{ px: 2, py: 6, textAlign: 'center' }}>
        {(list.filterValues as Filter).q ? 'Nothing in this list matches. Try fewer letters.' : emptyText}
      </Typography>
    );
  }
  return (
    <>
      <Box role="group" aria-label="Results" tabIndex={0} sx={{ overflowX: 'auto', mb: '-1px' }}>
        <DataTable bulkActionButtons={false} size="medium">
          {Object.entries(columns).map(([label, render]) => (
            <DataTable.Col key={label} label={label} render={render} />
          ))}
        </DataTable>
      </Box>
      {hasNextPage && (
        <Button fullWidth loading={isFetchingNextPage} onClick={() => fetchNextPage()}>
          Show more
        </Button>
      )}
    </>
  );
}

export function RecordList<Item extends RaRecord>({
  searchLabel,
  views,
  columns,
  emptyText,
  ...pageProps
}: ToolbarProps & TableProps<Item> & Omit<PageProps, 'children'>) {
  const defaultFilter = views && { view: Object.keys(views)[0] };
  return (
    <InfiniteListBase
      perPage={PAGE_SIZE}
      storeKey={false}
      filterDefaultValues={defaultFilter}
      queryOptions={QUERY_OPTIONS}
    >
      <Page {...pageProps}>
        <Card>
          <ListToolbar searchLabel={searchLabel} views={views} />
          <ListTable columns={columns} emptyText={emptyText} />
        </Card>
      </Page>
    </InfiniteListBase>
  );
}

/** Links to the current row's record. A row click alone is not reachable by keyboard. */
export function RowLink({ children }: { children: ReactNode }) {
  const path = useGetPathForRecord();
  return (
    <Link to={path || ''} onClick={(event: MouseEvent) => event.stopPropagation()} sx={{ fontWeight: 600 }}>
      {children}
    </Link>
  );
}
