import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { t } from '../i18n/t';
import { useMode } from '../store/mode';
import { useIsSignedIn } from '../store/session';
import { BlankState } from '../ui/BlankState';
import { Page } from '../ui/Page';
import { TabRootProvider } from '../ui/pageChrome';
import { ProfileButton } from './ProfileButton';
import type { Tab } from './tabPlan';

const profileButton = <ProfileButton />;

/** Frames a tab's screen, or invites a visitor to sign in where the tab is private. */
export function TabRoot({
  tab: { name, mode, icon, invitation },
  children,
}: {
  tab: Tab;
  children: ReactNode;
}) {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const isInMode = useMode() === mode;

  return (
    <TabRootProvider accessory={profileButton}>
      {invitation && !isSignedIn ? (
        <Page title={t(`shell.tabs.${name}`)} width="wide">
          <BlankState
            icon={icon}
            title={t(`shell.invitation.${invitation}.title`)}
            body={t(`shell.invitation.${invitation}.body`)}
            action={{ label: t('shell.invitation.action'), onPress: () => navigation.navigate('SignIn') }}
          />
        </Page>
      ) : (
        isInMode && children
      )}
    </TabRootProvider>
  );
}
