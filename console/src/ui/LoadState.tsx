import { Alert, Box, Button, CircularProgress } from '@mui/material';

/** Shows a query's `error` with a retry button, or a spinner while there is none. */
export function LoadState({ error, refetch }: { error: unknown; refetch: () => unknown }) {
  if (error instanceof Error) {
    return (
      <Alert
        severity="error"
        sx={{ alignItems: 'center' }}
        action={
          <Button color="inherit" onClick={() => refetch()}>
            Try again
          </Button>
        }
      >
        {error.message}
      </Alert>
    );
  }
  return (
    <Box aria-busy sx={{ p: 4, textAlign: 'center' }}>
      <CircularProgress aria-label="Loading" />
    </Box>
  );
}
