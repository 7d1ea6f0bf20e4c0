import { Box, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';

export interface PageProps {
  title: string;
  description?: string;
  status?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, description, status, actions, children }: PageProps) {
  return (
    <Stack spacing={2} useFlexGap>
      <Row>
        <Typography variant="h1" sx={{ overflowWrap: 'anywhere' }}>
          {title}
        </Typography>
        <Box sx={{ flexGrow: 1 }}>{status}</Box>
        {actions && <Row>{actions}</Row>}
      </Row>
      {description && (
        <Typography color="textSecondary" sx={{ maxWidth: 760 }}>
          {description}
        </Typography>
      )}
      {children}
    </Stack>
  );
}

export function Row({ children }: { children: ReactNode }) {
  return <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 1.5 }}>{children}</Box>;
}

/** Equal columns that stack when narrow. */
export function Columns({ children }: { children: ReactNode }) {
  const gridTemplateColumns = 'repeat(auto-fit, minmax(min(100%, 380px), 1fr))';
  return <Box sx={{ display: 'grid', gridTemplateColumns, gap: 2, alignItems: 'start' }}>{children}</Box>;
}
