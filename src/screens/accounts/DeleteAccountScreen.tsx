import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { DeletionFacts } from '../../features/accounts/DeletionFacts';
import { UnsendablePayoutWarning } from '../../features/payouts/UnsendablePayoutWarning';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';
import { refusalCode } from '../../services/callFailure';
import { endSession } from '../../store/signIn';
import { ActionButton } from '../../ui/ActionButton';
import { confirm } from '../../ui/confirm';
import { FormError } from '../../ui/FormError';
import { showNotice } from '../../ui/notice';
import { Page } from '../../ui/Page';
import { Words } from '../../ui/Words';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const deletion = useWrite(accountRoutes.deleteMe, {
    onSuccess: async () => {
      await endSession();
      showNotice({ tone: 'success', text: t('profile.deletion.done') });
    },
  });
  const obstacle = refusalCode(deletion.error);

  async function askAndDelete(): Promise<void> {
    const isAgreed = await confirm({
      title: t('profile.deletion.question'),
      body: t('profile.deletion.warning'),
      confirmLabel: t('profile.deletion.confirm'),
      cancelLabel: t('profile.deletion.cancel'),
      danger: true,
    });
    if (isAgreed) deletion.mutate({});
  }

  return (
    <Page
      title={t('profile.deletion.title')}
      footer={
        <>
          <FormError error={deletion.error} />
          {obstacle === 'account_has_bookings' ? (
            <ActionButton
              label={t('profile.deletion.seeBookings')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Bookings' })}
            />
          ) : obstacle === 'account_has_trips' ? (
            <ActionButton
              label={t('profile.deletion.seeCalendar')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Calendar' })}
            />
          ) : (
            <ActionButton
              kind="danger"
              label={t('profile.deletion.submit')}
              busy={deletion.isPending}
              onPress={askAndDelete}
            />
          )}
        </>
      }
    >
      <Words>{t('profile.deletion.intro')}</Words>
      <UnsendablePayoutWarning />
      <DeletionFacts />
    </Page>
  );
}
