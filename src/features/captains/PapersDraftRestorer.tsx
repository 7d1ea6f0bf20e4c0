import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { reportError, runtime } from '../../services/runtime';
import { useIsCaptain } from '../../store/mode';
import { keepPhoto } from '../photos/keptPhotos';
import { updateDraftValues, usePapersDraft } from './papersDraft';
import type { DocumentPhotoName } from './papersForm';

async function recoverPhoto(fieldName: DocumentPhotoName): Promise<void> {
  const photo = await runtime().device.photoPicker.recoverPendingPhoto();
  if (photo) updateDraftValues({ [fieldName]: (await keepPhoto(photo)).name });
}

/** After the system killed the app behind the camera, reopens the papers form with the photo that was taken. */
export function PapersDraftRestorer() {
  const navigation = useNavigation();
  const isCaptain = useIsCaptain();

  const restoreDraft = useEffectEvent(async () => {
    const { pickingPhotoName } = usePapersDraft.getState();
    if (!pickingPhotoName) return;
    usePapersDraft.setState({ pickingPhotoName: null });
    await recoverPhoto(pickingPhotoName).catch(reportError);
    navigation.navigate(isCaptain ? 'CaptainPapers' : 'CaptainOnboarding');
  });
  useEffect(() => {
    void restoreDraft();
  }, []);

  return null;
}
