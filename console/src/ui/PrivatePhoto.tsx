import type { Route } from '@eight-bells/contract/core/route';
import { Box, Button, ButtonBase, Dialog } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '../api/hooks';
import { LoadState } from './LoadState';

/** The Content-Security-Policy allows `data:` images but not `blob:`. */
function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('The photo could not be read.'));
    reader.readAsDataURL(blob);
  });
}

interface Props {
  route: Route;
  recordId: string;
  photoUrl: string;
  label: string;
}

/** A photo that needs the operator's token. The server audits each request for it. */
export function PrivatePhoto({ route, recordId, photoUrl, label }: Props) {
  const api = useApi();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const params = { id: recordId, photoId: photoUrl.split('/').at(-1) };
  const { data, error, refetch } = useQuery({
    queryKey: [route.path, params],
    queryFn: async () => readDataUrl(await (await api.sendRequest(route, { params })).blob()),
    staleTime: 'static',
  });
  if (!data) return <LoadState error={error} refetch={refetch} />;

  return (
    <>
      <ButtonBase
        aria-label={`Enlarge: ${label}`}
        onClick={() => setIsEnlarged(true)}
        sx={{ cursor: 'zoom-in', borderRadius: 1, overflow: 'hidden', bgcolor: 'background.default' }}
      >
        <Box
          component="img"
          src={data}
          alt={label}
          sx={{ width: '100%', height: 280, objectFit: 'contain' }}
        />
      </ButtonBase>
      <Dialog
        open={isEnlarged}
        maxWidth="xl"
        onClose={() => setIsEnlarged(false)}
        slotProps={{ paper: { 'aria-label': label } }}
      >
        <Box component="img" src={data} alt={label} sx={{ maxWidth: '100%' }} />
        <Button onClick={() => setIsEnlarged(false)}>Close</Button>
      </Dialog>
    </>
  );
}
