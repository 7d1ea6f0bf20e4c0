import { Box, Typography } from '@mui/material';
import markUrl from '../../../assets/mark.svg';

export function Brand() {
  return (
    <Box sx={{ display: 'flex', alignItems: 'center', gap: 1, flexGrow: 1 }}>
      <img src={markUrl} alt="" width={36} height={36} />
      <Typography variant="h2" component="span" noWrap>
        Eight Bells
      </Typography>
    </Box>
  );
}
