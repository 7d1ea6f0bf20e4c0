import { formatPhone } from '@eight-bells/contract/input/contact';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/t';
import { space } from '../../theme/tokens';
import { ActionButton } from '../../ui/ActionButton';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { copyText } from './copyText';
import { openPhoneLink } from './phoneLinks';

/** Call, text and copy buttons for `phone`. */
export function PhoneActions({
  name,
  phone,
  iconsOnly,
}: {
  name: string;
  phone: string;
  iconsOnly?: boolean;
}) {
  const actions = [
    { key: 'call', icon: 'call', onPress: () => openPhoneLink('tel', phone) },
    { key: 'text', icon: 'sms', onPress: () => openPhoneLink('sms', phone) },
    {
      key: 'copy',
      icon: 'content-copy',
      onPress: () => copyText(formatPhone(phone), t('bookings.contact.copied')),
    },
  ] as const;
  return (
    <Row gap={iconsOnly ? 'none' : 'sm'} wrap>
      {actions.map(({ key, ...action }) => {
        const accessibleName = t(`bookings.contact.actionFor.${key}`, { name });
        if (iconsOnly) return <IconButton key={key} {...action} label={accessibleName} />;
        return (
          <ActionButton
            key={key}
            {...action}
            kind="secondary"
            label={t(`bookings.contact.action.${key}`)}
            aria-label={accessibleName}
            style={styles.button}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, gap: space.xs, paddingHorizontal: space.sm } });
