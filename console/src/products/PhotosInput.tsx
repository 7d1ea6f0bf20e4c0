import { consoleRoutes } from '@eight-bells/contract/console/routes';
import { LIMITS } from '@eight-bells/contract/core/limits';
import { readProblem } from '@eight-bells/contract/core/problem';
import { Alert, Button, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { type ChangeEvent, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useApi } from '../api/hooks';
import { formatProblem } from '../api/messages';
import { Row } from '../ui/Page';
import { Thumbnail } from '../ui/Thumbnail';

export function PhotosInput() {
  const api = useApi();
  const fileInputRef = useRef<HTMLInputElement>(null);
  const {
    field: { value: urls, onChange: setUrls },
    fieldState,
  } = useController<{ photos: string[] }, 'photos'>({ name: 'photos' });
  const upload = useMutation({
    mutationFn: (photo: File) => api.callApi(consoleRoutes.uploadPhoto, {}, { photo }),
    onSuccess: ({ url }) => setUrls([...urls, url]),
  });
  const excludeUrl = (excludedUrl: string) => urls.filter((url) => url !== excludedUrl);

  function handleFileChange({ target }: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0];
    if (file) upload.mutate(file);
    // Otherwise choosing the same file again, after a failure, fires no change event.
    target.value = '';
  }

  return (
    <>
      <Typography variant="body2" color="textSecondary">
        Up to {LIMITS.photosPerBoat}. The first is shown in the store’s grid.
      </Typography>
      {urls.map((url, index) => (
        <Row key={url}>
          <Thumbnail url={url} size={120} label={`Photo ${index + 1}`} />
          {index > 0 && <Button onClick={() => setUrls([url, ...excludeUrl(url)])}>Make first</Button>}
          <Button aria-label={`Remove photo ${index + 1}`} onClick={() => setUrls(excludeUrl(url))}>
            Remove
          </Button>
        </Row>
      ))}
      {upload.error && <Alert severity="error">{upload.error.message}</Alert>}
      {fieldState.error?.message && (
        <Alert severity="error">{formatProblem(readProblem(fieldState.error.message))}</Alert>
      )}
      <input
        ref={fileInputRef}
        hidden
        type="file"
        accept="image/jpeg,image/png,image/webp"
        onChange={handleFileChange}
      />
      <Button
        variant="outlined"
        loading={upload.isPending}
        disabled={urls.length >= LIMITS.photosPerBoat}
        onClick={() => fileInputRef.current?.click()}
      >
        Add a photo
      </Button>
    </>
  );
}
