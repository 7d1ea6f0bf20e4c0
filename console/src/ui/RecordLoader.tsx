import ArrowBack from '@mui/icons-material/ArrowBack';
import { Button } from '@mui/material';
import type { ReactNode } from 'react';
import { LinkBase, type RaRecord, useShowController } from 'react-admin';
import { LoadState } from './LoadState';

// Overrides the default handler, which redirects to the list. The error is shown in place instead.
const QUERY_OPTIONS = { onError: () => undefined };

interface Props<Item> {
  listLabel: string;
  children: (record: Item) => ReactNode;
}

/** Loads the record that the URL names, below a link to its list. */
export function RecordLoader<Item extends RaRecord>({ listLabel, children }: Props<Item>) {
  const { record, resource, error, refetch } = useShowController<Item>({ queryOptions: QUERY_OPTIONS });
  return (
    <>
      <Button
        component={LinkBase}
        to={`/${resource}`}
        startIcon={<ArrowBack />}
        sx={{ alignSelf: 'start', ml: -1.5, mt: -1.5 }}
      >
        {listLabel}
      </Button>
      {record ? children(record) : <LoadState error={error} refetch={refetch} />}
    </>
  );
}
