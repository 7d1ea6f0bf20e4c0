import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/t';
import { space } from '../../theme/tokens';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { TextLink } from '../../ui/TextLink';
import { Words } from '../../ui/Words';

export function Agreement() {
  const navigation = useNavigation();
  return (
    <Stack gap="none">
      <Words kind="detail" tone="soft" centered>
        {t('accounts.signUp.agreement')}
      </Words>
      <Row gap="none" wrap style={styles.links}>
        <TextLink label={t('about.terms.title')} onPress={() => navigation.navigate('Terms')} />
        <TextLink label={t('about.privacy.title')} onPress={() => navigation.navigate('Privacy')} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center', columnGap: space.xl } });
