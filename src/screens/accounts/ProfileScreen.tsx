import { AlertSwitches } from '../../features/accounts/AlertSwitches';
import { AppearanceRow } from '../../features/accounts/AppearanceRow';
import { DetailRows } from '../../features/accounts/DetailRows';
import { ModeSwitch } from '../../features/accounts/ModeSwitch';
import { useSignOut } from '../../features/session/useSignOut';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';
import { useUser } from '../../store/session';
import { ListRow } from '../../ui/ListRow';
import { Page } from '../../ui/Page';
import { RowGroup } from '../../ui/RowGroup';
import { SectionTitle } from '../../ui/SectionTitle';
import { Stack } from '../../ui/Stack';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const user = useUser();
  const signOut = useSignOut();
  if (!user) return null;
  return (
    <Page title={t('profile.title')}>
      <ModeSwitch user={user} />
      <Stack>
        <SectionTitle title={t('profile.details.title')} />
        <DetailRows user={user} />
      </Stack>
      <Stack>
        <SectionTitle title={t('profile.alerts.title')} detail={t('profile.alerts.detail')} />
        <AlertSwitches user={user} />
      </Stack>
      <Stack>
        <SectionTitle title={t('profile.app')} />
        <RowGroup>
          <AppearanceRow />
          <ListRow
            icon="info-outline"
            label={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </Stack>
      <RowGroup>
        <ListRow icon="logout" label={t('profile.signOut')} trailing={null} onPress={signOut} />
        <ListRow
          danger
          icon="delete-outline"
          label={t('profile.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Page>
  );
}
