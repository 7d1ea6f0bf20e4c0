import { savedStore } from '../../store/savedStore';
import { discardKeptPhoto } from '../photos/keptPhotos';
import { type DocumentPhotoName, isUploadedPhoto, type PapersFormValues } from './papersForm';

interface PapersDraft {
  values: Partial<PapersFormValues>;
  stepIndex: number;
  /** The field that the camera or library is open for. Still set at start-up only after a kill. */
  pickingPhotoName: DocumentPhotoName | null;
}

export const usePapersDraft = savedStore<PapersDraft>(
  { name: 'papersDraft', scope: 'personal', version: 1 },
  () => ({ values: {}, stepIndex: 0, pickingPhotoName: null }),
);

const listKeptPhotos = ({ licencePhotoUrl = '', certificateUrl = '' }: Partial<PapersFormValues>): string[] =>
  [licencePhotoUrl, certificateUrl].filter((reference) => reference !== '' && !isUploadedPhoto(reference));

/** Also deletes each kept photo that the new values no longer refer to. */
function replaceDraftValues(values: Partial<PapersFormValues>): void {
  const previousPhotos = listKeptPhotos(usePapersDraft.getState().values);
  usePapersDraft.setState({ values });
  for (const name of previousPhotos) {
    if (!listKeptPhotos(values).includes(name)) void discardKeptPhoto(name);
  }
}

export function updateDraftValues(changes: Partial<PapersFormValues>): void {
  replaceDraftValues({ ...usePapersDraft.getState().values, ...changes });
}

export function clearPapersDraft(): void {
  replaceDraftValues({});
  usePapersDraft.setState({ stepIndex: 0 });
}
