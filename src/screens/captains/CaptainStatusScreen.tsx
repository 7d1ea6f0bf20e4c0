import type { CaptainProfile } from '@eight-bells/contract/captains/profile';
import { useNavigation } from '@react-navigation/native';
import { ProvePhonePrompt } from '../../features/accounts/ProvePhonePrompt';
import { describeCaptainStatus } from '../../features/captains/captainStatus';
import { PapersSummary } from '../../features/captains/PapersSummary';
import { useCaptainProfile } from '../../features/captains/useCaptainProfile';
import { t } from '../../i18n/t';
import { ActionButton } from '../../ui/ActionButton';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Page } from '../../ui/Page';
import { RowGroup } from '../../ui/RowGroup';
import { SectionTitle } from '../../ui/SectionTitle';
import { Stack } from '../../ui/Stack';
import { StatusPanel } from '../../ui/StatusPanel';

/** The main action where the status requires new papers, and a secondary one otherwise. */
function SendPapersButton({ profile }: { profile: CaptainProfile }) {
  const navigation = useNavigation();
  const requiredAction = describeCaptainStatus(profile).action;
  const optionalAction = profile.awaitsReview ? 'amend' : 'renew';
  return (
    <ActionButton
      kind={requiredAction ? 'primary' : 'secondary'}
      label={t(`captains.actions.${requiredAction ?? optionalAction}`)}
      onPress={() => navigation.navigate('CaptainPapers')}
    />
  );
}

function StatusDetails({ profile }: { profile: CaptainProfile }) {
  const navigation = useNavigation();
  return (
    <>
      <StatusPanel role="status" {...describeCaptainStatus(profile).panelProps} />
      <ProvePhonePrompt />
      <RowGroup>
        <ListRow
          icon="directions-boat"
          label={t('captains.next.boats')}
          detail={t('captains.next.boatsDetail')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Boats' }, { pop: true })}
        />
        <ListRow
          icon="account-balance"
          label={t('captains.next.payoutAccount')}
          detail={t(
            profile.payoutAccountId
              ? 'captains.next.payoutAccountReady'
              : 'captains.next.payoutAccountMissing',
          )}
          onPress={() => navigation.navigate('PayoutAccount')}
        />
      </RowGroup>
      {profile.renewal && (
        <Stack>
          <SectionTitle title={t('captains.papers.submitted')} />
          <PapersSummary papers={profile.renewal} />
        </Stack>
      )}
      <Stack>
        <SectionTitle title={t('captains.papers.current')} />
        <PapersSummary papers={profile} />
      </Stack>
    </>
  );
}

export function CaptainStatusScreen() {
  const query = useCaptainProfile();
  return (
    <Page
      title={t('captains.title')}
      onRefresh={query.refetch}
      footer={query.data && <SendPapersButton profile={query.data} />}
    >
      <Loaded query={query}>{(profile) => <StatusDetails profile={profile} />}</Loaded>
    </Page>
  );
}
