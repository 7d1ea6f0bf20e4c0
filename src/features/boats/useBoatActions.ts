import type { OwnBoat } from '@eight-bells/contract/boats/listing';
import { boatRoutes } from '@eight-bells/contract/boats/routes';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n/t';
import { refusalCode } from '../../services/callFailure';
import { describeFailure } from '../../services/failure';
import { confirm } from '../../ui/confirm';
import { showFailureNotice, showNotice } from '../../ui/notice';

export function useBoatActions({ id, name, active: isActive }: OwnBoat, onDeleted: () => void) {
  const refreshes = [boatRoutes.list.path];
  const activation = useWrite(boatRoutes.setActive, { refreshes, onError: showFailureNotice });
  const deletion = useWrite(boatRoutes.remove, { refreshes });

  const setActive = (active: boolean) => activation.mutate({ params: { id }, body: { active } });

  async function offerDeactivation(error: unknown): Promise<void> {
    if (!isActive) return showNotice({ tone: 'caution', text: t('boats.deletion.blockedInactive') });
    const isConfirmed = await confirm({
      title: t('boats.deletion.blockedTitle'),
      body: describeFailure(error),
      confirmLabel: t('boats.deletion.deactivate'),
    });
    if (isConfirmed) setActive(false);
  }

  async function deleteBoat(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('boats.deletion.title', { name }),
      body: t('boats.deletion.body'),
      confirmLabel: t('boats.deletion.confirm'),
      danger: true,
    });
    if (!isConfirmed) return;
    try {
      await deletion.mutateAsync({ params: { id } });
      showNotice({ tone: 'success', text: t('boats.deletion.done', { name }) });
      onDeleted();
    } catch (error) {
      if (refusalCode(error) === 'boat_has_bookings') await offerDeactivation(error);
      else showFailureNotice(error);
    }
  }

  return { setActive, deleteBoat, isBusy: activation.isPending || deletion.isPending };
}
