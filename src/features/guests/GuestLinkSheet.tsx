import type { Booking } from '@eight-bells/contract/bookings/booking';
import { guestRoutes } from '@eight-bells/contract/guests/routes';
import { useQueryClient } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { useDevice } from '../../hooks/useDevice';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n/t';
import { readOptions } from '../../services/reads';
import { ActionButton } from '../../ui/ActionButton';
import { confirm } from '../../ui/confirm';
import { FormError } from '../../ui/FormError';
import { ListRow } from '../../ui/ListRow';
import { showFailureNotice, showNotice } from '../../ui/notice';
import { RowGroup } from '../../ui/RowGroup';
import { Sheet } from '../../ui/Sheet';
import { Words } from '../../ui/Words';
import { copyText } from '../bookings/copyText';
import { formatInvitationMessage } from './guestMessages';

interface GuestLinkSheetProps {
  booking: Booking;
  /** Null until the link is created, and after it is revoked. */
  url: string | null;
  onClose: () => void;
}

export function GuestLinkSheet({ booking, url, onClose }: GuestLinkSheetProps) {
  const { sharing } = useDevice();
  const queryClient = useQueryClient();
  const input = { params: { id: booking.id } };
  const { queryKey } = readOptions(guestRoutes.readLink, input);

  function shareLink(linkUrl: string) {
    sharing.shareText(formatInvitationMessage(booking, linkUrl)).catch(showFailureNotice);
  }

  const creation = useWrite(guestRoutes.createLink, {
    onSuccess: (link) => {
      queryClient.setQueryData(queryKey, link);
      shareLink(link.url);
    },
  });
  const revocation = useWrite(guestRoutes.revokeLink, {
    onSuccess: () => {
      queryClient.setQueryData(queryKey, { url: null });
      showNotice({ tone: 'success', text: t('guests.share.revoked') });
    },
  });

  async function confirmRevocation() {
    const isConfirmed = await confirm({
      title: t('guests.share.revokeTitle'),
      body: t('guests.share.revokeBody'),
      confirmLabel: t('guests.share.revokeConfirm'),
      danger: true,
    });
    if (isConfirmed) revocation.mutate(input);
  }

  const footer = (
    <>
      <FormError error={url ? revocation.error : creation.error} />
      <ActionButton
        icon="share"
        label={t('guests.share.send')}
        busy={creation.isPending || revocation.isPending}
        onPress={() => (url ? shareLink(url) : creation.mutate(input))}
      />
    </>
  );

  return (
    <Sheet title={t('guests.share.title')} onClose={onClose} footer={footer}>
      <Words>{t('guests.share.explanation')}</Words>
      <Words tone="soft">{t('guests.share.privacy')}</Words>
      {url !== null && (
        <RowGroup>
          <ListRow
            icon="content-copy"
            label={t('guests.share.copy')}
            trailing={null}
            onPress={() => copyText(url, t('guests.share.copied'))}
          />
          <ListRow
            icon="open-in-new"
            label={t('guests.share.preview')}
            trailing={null}
            onPress={() => openURL(url)}
          />
          <ListRow
            icon="link-off"
            label={t('guests.share.revoke')}
            trailing={null}
            danger
            onPress={confirmRevocation}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
