import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { Greeting } from '../../features/accounts/Greeting';
import { t } from '../../i18n/t';
import type { ScreenProps } from '../../lib/screenParams';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { showNotice } from '../../ui/notice';
import { Page } from '../../ui/Page';
import { RowGroup } from '../../ui/RowGroup';
import { SectionTitle } from '../../ui/SectionTitle';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';

const version = Constants.expoConfig?.version ?? '';
const supportEmail = String(process.env.EXPO_PUBLIC_SUPPORT_EMAIL);

const writeToSupport = () =>
  openURL(`mailto:${supportEmail}`).catch(async () => {
    await setStringAsync(supportEmail);
    showNotice({ tone: 'info', text: t('about.supportCopied') });
  });

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  return (
    <Page title={t('about.title')}>
      <Greeting
        heading={t('shell.appName')}
        body={t('about.name')}
        aside={
          <Words kind="label" tone="soft" centered selectable>
            {t('about.version', { version })}
          </Words>
        }
      />
      <RowGroup>
        <ListRow
          icon="mail-outline"
          label={t('about.support')}
          detail={supportEmail}
          onPress={writeToSupport}
        />
        <ListRow
          icon="lock-outline"
          label={t('about.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow icon="notes" label={t('about.terms.title')} onPress={() => navigation.navigate('Terms')} />
      </RowGroup>
      <Stack>
        <SectionTitle title={t('about.credits.title')} />
        <Card>
          {(['places', 'zones', 'maps'] as const).map((credit) => (
            <Words key={credit} kind="detail" selectable>
              {t(`about.credits.${credit}`)}
            </Words>
          ))}
        </Card>
      </Stack>
    </Page>
  );
}
