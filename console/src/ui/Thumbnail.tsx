import { Box } from '@mui/material';

/** A public boat or product photo. */
export function Thumbnail({
  url,
  size = 56,
  label = '',
}: {
  url?: string | null;
  size?: number;
  label?: string;
}) {
  if (!url) return null;
  return (
    <Box
      component="img"
      src={`${url}?size=thumb`}
      alt={label}
      sx={{ width: size, height: size, objectFit: 'cover', borderRadius: 1, display: 'block' }}
    />
  );
}
