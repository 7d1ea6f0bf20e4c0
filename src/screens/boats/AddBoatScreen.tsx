import type { BoatInput } from '@eight-bells/contract/boats/boat';
import { boatRoutes } from '@eight-bells/contract/boats/routes';
import { clearBoatDraft, NEW_BOAT_DRAFT_KEY } from '../../features/boats/boatDrafts';
import { BoatEditor } from '../../features/boats/BoatEditor';
import { ALL_SECTIONS, EMPTY_BOAT_VALUES } from '../../features/boats/boatForm';
import { showBoatSaved } from '../../features/boats/showBoatSaved';
import { useIsUploadingPhoto } from '../../features/boats/usePhotoUpload';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';
import { useLeaveGuard } from '../../ui/useLeaveGuard';

export function AddBoatScreen({ navigation }: ScreenProps<'AddBoat'>) {
  const creation = useWrite(boatRoutes.create, { refreshes: [boatRoutes.list.path] });
  // The draft is kept on leaving, so only a photo that is still uploading could be lost.
  useLeaveGuard(useIsUploadingPhoto());

  async function createBoat(listing: BoatInput): Promise<void> {
    const boat = await creation.mutateAsync({ body: listing });
    showBoatSaved(boat, t('boats.form.created', { name: boat.name }));
    if (navigation.isFocused()) navigation.goBack();
    clearBoatDraft(NEW_BOAT_DRAFT_KEY);
  }

  return (
    <BoatEditor
      title={t('boats.add')}
      draftKey={NEW_BOAT_DRAFT_KEY}
      sections={ALL_SECTIONS}
      initialValues={EMPTY_BOAT_VALUES}
      saveLabel={t('boats.form.create')}
      onSave={createBoat}
    />
  );
}
