import { getOppositeRole } from '@eight-bells/contract/core/roles';
import { useNavigation } from '@react-navigation/native';
import { t } from '../i18n/t';
import { useModeBadge } from '../store/badges';
import { useMode } from '../store/mode';
import { useIsSignedIn } from '../store/session';
import { textGrowth } from '../theme/tokens';
import { ActionButton } from '../ui/ActionButton';
import { IconButton } from '../ui/IconButton';

/** Profile holds the mode switch, so its badge counts what waits in the other mode. */
export function ProfileButton() {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const waiting = useModeBadge(getOppositeRole(useMode()));

  if (!isSignedIn) {
    return (
      <ActionButton
        maxFontSizeMultiplier={textGrowth.fixed}
        compact
        kind="secondary"
        label={t('shell.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  }
  return (
    <IconButton
      kind="outlined"
      icon="person-outline"
      label={t('shell.profile')}
      count={waiting}
      onPress={() => navigation.navigate('Profile')}
    />
  );
}
