import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { captainRoutes } from '@eight-bells/contract/captains/routes';
import { readOptions, refreshPaths } from '../../services/reads';
import { runtime } from '../../services/runtime';
import { uploadKeptPhoto } from '../photos/keptPhotos';
import { isUploadedPhoto, type PapersFormValues } from './papersForm';

async function uploadDocument(reference: string): Promise<string> {
  if (isUploadedPhoto(reference)) return reference;
  return (await uploadKeptPhoto(reference, 'document')).url;
}

/** Uploads the photos, submits the papers, and refreshes the user, who may have gained the captain role. */
export async function submitPapers(values: PapersFormValues): Promise<void> {
  const { api, queryClient } = runtime();
  const body = {
    ...values,
    phone: values.phone || undefined,
    licencePhotoUrl: await uploadDocument(values.licencePhotoUrl),
    certificateUrl: await uploadDocument(values.certificateUrl),
  };
  const profile = await api.call(captainRoutes.submit, { body });
  queryClient.setQueryData(readOptions(captainRoutes.profile, {}).queryKey, profile);
  await refreshPaths([accountRoutes.me.path]);
}
