import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n/t';
import { TextLink } from '../../ui/TextLink';

export function AllBookingsLink() {
  const navigation = useNavigation();
  return (
    <TextLink
      centered
      label={t('calendar.allBookings')}
      onPress={() => navigation.navigate('CaptainBookings')}
    />
  );
}
