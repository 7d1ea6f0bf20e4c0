import type { Booking } from '@eight-bells/contract/bookings/booking';
import type { BackupContact } from '@eight-bells/contract/bookings/input';
import { getOppositeRole } from '@eight-bells/contract/core/roles';
import { formatPhone } from '@eight-bells/contract/input/contact';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/t';
import { space } from '../../theme/tokens';
import { ListRow } from '../../ui/ListRow';
import { Readout } from '../../ui/Readout';
import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { SectionTitle } from '../../ui/SectionTitle';
import { SheetRow } from '../../ui/SheetRow';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';
import { useViewerRole } from '../planning/useViewerRole';
import { FamilyPhoneSheet } from './FamilyPhoneSheet';
import { FieldLabel } from './FieldLabel';
import { PhoneActions } from './PhoneActions';

function PrimaryContact({ name, phone }: Booking['captain']) {
  if (!phone) {
    return (
      <Stack accessible gap="none" style={styles.row}>
        <Words kind="strong">{name}</Words>
        <Words tone="soft">{t('bookings.contact.noPhone')}</Words>
      </Stack>
    );
  }
  return (
    <Stack style={styles.row}>
      <Readout label={name} value={formatPhone(phone)} />
      <PhoneActions name={name} phone={phone} />
    </Stack>
  );
}

function BackupContactRow({ name, phone }: BackupContact) {
  return (
    <Row spread wrap style={styles.row}>
      <Stack accessible gap="none" style={styles.backupText}>
        <FieldLabel label={t('bookings.contact.backup')} />
        <Words>{name}</Words>
        <Words kind="strong" selectable>
          {formatPhone(phone)}
        </Words>
      </Stack>
      <PhoneActions name={name} phone={phone} iconsOnly />
    </Row>
  );
}

/** How to reach the other side of the booking. */
export function ContactSection({ booking }: { booking: Booking }) {
  const navigation = useNavigation();
  const role = useViewerRole(booking);
  const { backupContact, conversationId, family } = booking;
  return (
    <Stack>
      <SectionTitle title={t(`bookings.contact.title.${role}`)} />
      <RowGroup>
        <PrimaryContact {...booking[getOppositeRole(role)]} />
        {role === 'family' && backupContact && <BackupContactRow {...backupContact} />}
        {role === 'family' && booking.status === 'confirmed' && (
          <SheetRow
            icon="smartphone"
            label={t('bookings.contact.familyPhone')}
            detail={family.phone ? formatPhone(family.phone) : t('bookings.contact.familyPhoneMissing')}
            renderSheet={(closeSheet) => <FamilyPhoneSheet booking={booking} onClose={closeSheet} />}
          />
        )}
        <ListRow
          icon="chat-bubble-outline"
          label={t('bookings.rows.conversation')}
          onPress={() => navigation.navigate('Conversation', { conversationId })}
        />
      </RowGroup>
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.md }, backupText: { flexShrink: 1 } });
