import { Box, Card, Stack, Typography } from '@mui/material';
import { Fragment, type ReactNode } from 'react';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card
      component="section"
      aria-label={title}
      sx={{ p: { xs: 2, sm: 3 }, overflowWrap: 'anywhere', whiteSpace: 'pre-wrap' }}
    >
      <Stack spacing={2} useFlexGap>
        <Typography variant="h2" sx={{ borderLeft: 4, borderColor: 'secondary.main', pl: 1.5 }}>
          {title}
        </Typography>
        {children}
      </Stack>
    </Card>
  );
}

/** A description list of `values` by label. Empty values are omitted. */
export function Details({ values }: { values: Record<string, ReactNode> }) {
  const entries = Object.entries(values).filter(([, value]) => Boolean(value));
  return (
    <Box
      component="dl"
      sx={{
        display: 'grid',
        gridTemplateColumns: 'min(34%, 140px) 1fr',
        gap: 1.5,
        m: 0,
        alignItems: 'baseline',
      }}
    >
      {entries.map(([label, value]) => (
        <Fragment key={label}>
          <Typography component="dt" variant="body2" color="textSecondary">
            {label}
          </Typography>
          <Typography component="dd">{value}</Typography>
        </Fragment>
      ))}
    </Box>
  );
}
