import { Box, Stack, Typography } from '@mui/material';
import { useFormState } from 'react-hook-form';
import { Row } from './Page';
import { FormError, SubmitButton } from './SchemaForm';

/** Keeps a long form's submit button and errors in view. */
export function SaveBar({ label, hint }: { label: string; hint: string }) {
  const hasFieldErrors = Object.keys(useFormState().errors).some((name) => name !== 'root');
  return (
    <Box
      sx={{
        position: 'sticky',
        bottom: 0,
        zIndex: 2,
        mt: 2,
        py: 1.5,
        bgcolor: 'background.default',
        borderTop: 1,
        borderColor: 'divider',
      }}
    >
      <Stack spacing={1}>
        <FormError />
        <Row>
          <SubmitButton label={label} />
          <Typography
            role="status"
            variant="body2"
            color={hasFieldErrors ? 'error' : 'textSecondary'}
            sx={{ flex: 1 }}
          >
            {hasFieldErrors ? 'Nothing was saved. Correct the marked fields.' : hint}
          </Typography>
        </Row>
      </Stack>
    </Box>
  );
}
