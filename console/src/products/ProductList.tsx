import type { ProductDetail } from '@eight-bells/contract/console/records';
import { formatDollars } from '@eight-bells/contract/core/money';
import { Button, Stack } from '@mui/material';
import { LinkBase } from 'react-admin';
import { RecordList, RowLink } from '../ui/RecordList';
import { type Status, StatusChip } from '../ui/StatusChip';
import { Thumbnail } from '../ui/Thumbnail';
import { CATEGORY_LABELS } from './categories';

function getStatus({ active, stockCount }: ProductDetail): Status {
  if (!active) return { label: 'Hidden', severity: 'info' };
  return stockCount > 0
    ? { label: 'For sale', severity: 'success' }
    : { label: 'Sold out', severity: 'warning' };
}

export function ProductList() {
  return (
    <RecordList<ProductDetail>
      title="Products"
      actions={
        <Button variant="contained" component={LinkBase} to="/products/create">
          Add a product
        </Button>
      }
      searchLabel="Search by name"
      emptyText="The store is empty. Add its first product."
      columns={{
        Product: ({ name, photos }) => (
          <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center' }}>
            <Thumbnail url={photos[0]} />
            <RowLink>{name}</RowLink>
          </Stack>
        ),
        Category: ({ category }) => CATEGORY_LABELS[category],
        Price: ({ priceCents }) => formatDollars(priceCents),
        'In stock': ({ stockCount }) => stockCount.toLocaleString('en-US'),
        Status: (product) => <StatusChip {...getStatus(product)} />,
      }}
    />
  );
}
