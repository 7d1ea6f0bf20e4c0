import type { User } from '@eight-bells/contract/accounts/user';
import { getOppositeRole } from '@eight-bells/contract/core/roles';
import { type Role, role } from '@eight-bells/contract/core/wire';
import { useNavigation } from '@react-navigation/native';
import { useLayout } from '../../hooks/useLayout';
import { t } from '../../i18n/t';
import { useModeBadge } from '../../store/badges';
import { switchMode, useIsCaptain, useMode } from '../../store/mode';
import { Avatar } from '../../ui/Avatar';
import { ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { Segments } from '../../ui/Segments';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';

/** Who is signed in, and the switch between the app's two modes. */
export function ModeSwitch({ user }: { user: User }) {
  const navigation = useNavigation();
  const { largeText } = useLayout();
  const mode = useMode();
  const isCaptain = useIsCaptain();
  const waiting = useModeBadge(getOppositeRole(mode));
  const onboarding = isCaptain ? 'papers' : 'become';

  function open(chosen: Role): void {
    if (chosen === mode) return;
    switchMode(chosen);
    navigation.navigate('Tabs', undefined, { pop: true });
  }

  return (
    <Stack gap="lg">
      <Row gap="lg">
        {!largeText && <Avatar name={user.name} large />}
        <Stack gap="hair" grow>
          <Words kind="heading">{user.name}</Words>
          <Words tone="soft">{t(`profile.mode.in.${mode}`)}</Words>
        </Stack>
      </Row>
      {isCaptain && (
        <Segments
          label={t('profile.mode.label')}
          options={role.options.map((value) => ({
            value,
            label: t(`profile.mode.${value}`),
            count: value === mode ? undefined : waiting,
          }))}
          value={mode}
          onChange={open}
        />
      )}
      <RowGroup>
        <ListRow
          icon={isCaptain ? 'verified-user' : 'directions-boat'}
          label={t(`profile.mode.${onboarding}`)}
          detail={t(`profile.mode.${onboarding}Detail`)}
          onPress={() => navigation.navigate('CaptainOnboarding')}
        />
      </RowGroup>
    </Stack>
  );
}
