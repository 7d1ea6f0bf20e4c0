import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n/t';
import { StatusPanel } from '../../ui/StatusPanel';
import { describeCaptainStatus } from './captainStatus';
import { useCaptainProfile } from './useCaptainProfile';

/** For the top of a captain tab. Renders nothing for a verified captain with nothing to do. */
export function CaptainStatusPanel() {
  const navigation = useNavigation();
  const { data: profile } = useCaptainProfile();
  if (!profile) return null;

  const { status, action, panelProps } = describeCaptainStatus(profile);
  if (status === 'verified') return null;
  const openPapersForm = () => navigation.navigate('CaptainPapers');
  return (
    <StatusPanel
      {...panelProps}
      action={action ? { label: t(`captains.actions.${action}`), onPress: openPapersForm } : undefined}
    />
  );
}
