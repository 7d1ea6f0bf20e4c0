import type { GuideSummary } from '@eight-bells/contract/console/records';
import { Button } from '@mui/material';
import { LinkBase } from 'react-admin';
import { formatTimestamp } from '../ui/format';
import { RecordList, RowLink } from '../ui/RecordList';

export function GuideList() {
  return (
    <RecordList<GuideSummary>
      title="Guides"
      description="Once you publish a guide, upgrades to Eight Bells leave it as you wrote it."
      actions={
        <Button variant="contained" component={LinkBase} to="/guides/create">
          Add a guide
        </Button>
      }
      searchLabel="Search by state"
      emptyText="There are no guides yet."
      columns={{
        Guide: ({ title }) => <RowLink>{title}</RowLink>,
        Text: ({ isEdited }) => (isEdited ? 'Published by an operator' : 'As supplied with Eight Bells'),
        Updated: ({ updatedAt }) => formatTimestamp(updatedAt),
      }}
    />
  );
}
