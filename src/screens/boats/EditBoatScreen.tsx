import type { BoatInput } from '@eight-bells/contract/boats/boat';
import { boatRoutes } from '@eight-bells/contract/boats/routes';
import { clearBoatDraft, hasChanges, useBoatDraft } from '../../features/boats/boatDrafts';
import { BoatEditor } from '../../features/boats/BoatEditor';
import { ALL_SECTIONS, type BoatSection, buildFormValues } from '../../features/boats/boatForm';
import { showBoatSaved } from '../../features/boats/showBoatSaved';
import { useIsUploadingPhoto } from '../../features/boats/usePhotoUpload';
import { useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';
import { NotLoadedPage } from '../../ui/NotLoadedPage';
import { useLeaveGuard } from '../../ui/useLeaveGuard';

/** The meeting point must stay near the departure point, so a change of harbor saves both together. */
function getSectionsToEdit(sectionParam: string): BoatSection[] {
  const section = ALL_SECTIONS.find((name) => name === sectionParam) ?? 'basics';
  return section === 'departure' ? ['departure', 'meeting'] : [section];
}

export function EditBoatScreen({ navigation, route }: ScreenProps<'EditBoat'>) {
  const { boatId, section } = route.params;
  const params = { id: boatId };
  const draftKey = `${boatId}/${section}`;
  const query = useRead(boatRoutes.read, { params }, { saved: 'recent' });
  const update = useWrite(boatRoutes.update, { refreshes: [boatRoutes.list.path] });
  const draft = useBoatDraft(draftKey);
  const isUploadingPhoto = useIsUploadingPhoto();
  const allowLeaving = useLeaveGuard(hasChanges(draft) || isUploadingPhoto, () => clearBoatDraft(draftKey));
  const boat = query.data;

  if (!boat) {
    return <NotLoadedPage title={t('boats.overview.title')} query={query} />;
  }

  const updateBoat = async (listing: BoatInput) => {
    const savedBoat = await update.mutateAsync({ params, body: { ...listing, active: boat.active } });
    showBoatSaved(savedBoat, t('boats.form.saved'));
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
    clearBoatDraft(draftKey);
  };

  return (
    <BoatEditor
      title={boat.name}
      draftKey={draftKey}
      sections={getSectionsToEdit(section)}
      initialValues={buildFormValues(boat)}
      saveLabel={t('boats.form.save')}
      onSave={updateBoat}
    />
  );
}
