import { boatRoutes } from '@eight-bells/contract/boats/routes';
import type { RouteReply } from '@eight-bells/contract/core/route';
import { t } from '../../i18n/t';
import { readOptions } from '../../services/reads';
import { runtime } from '../../services/runtime';
import { showNotice } from '../../ui/notice';

/** Caches the saved boat, so that the next edit starts from it, and confirms the save. */
export function showBoatSaved(
  { contactHidden, ...boat }: RouteReply<typeof boatRoutes.update>,
  successText: string,
): void {
  runtime().queryClient.setQueryData(
    readOptions(boatRoutes.read, { params: { id: boat.id } }).queryKey,
    boat,
  );
  if (contactHidden) showNotice({ tone: 'caution', text: t('boats.form.contactHidden') });
  else showNotice({ tone: 'success', text: successText });
}
