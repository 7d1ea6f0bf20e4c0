import type { ChecklistItem } from '@eight-bells/contract/checklist/checklist';
import { openURL } from 'expo-linking';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/t';
import { size, space } from '../../theme/tokens';
import { CheckRow } from '../../ui/CheckRow';
import { confirm } from '../../ui/confirm';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { TextLink } from '../../ui/TextLink';
import { removeFamilyItem, setItemChecked } from './pendingChanges';

function formatItemDetail({ source, detail, captainNotes }: ChecklistItem): string {
  if (source === 'captain') return t('checklist.fromCaptain');
  return [detail, ...captainNotes.map((note) => t('checklist.captainNote', { note }))]
    .filter(Boolean)
    .join('\n');
}

interface ChecklistRowProps {
  bookingId: string;
  item: ChecklistItem;
  onToggle?: () => void;
}

export function ChecklistRow({ bookingId, item, onToggle }: ChecklistRowProps) {
  const { text, url } = item;

  function handleChange(checked: boolean) {
    onToggle?.();
    setItemChecked(bookingId, item, checked);
  }

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t('checklist.remove.title'),
      body: text,
      confirmLabel: t('checklist.remove.confirm'),
      danger: true,
    });
    if (isConfirmed) removeFamilyItem(bookingId, item);
  }

  return (
    <Row gap="none">
      <Stack gap="none" grow>
        <CheckRow label={text} detail={formatItemDetail(item)} value={item.checked} onChange={handleChange} />
        {url !== null && (
          <View style={styles.link}>
            <TextLink label={t('checklist.openForm')} icon="open-in-new" onPress={() => openURL(url)} />
          </View>
        )}
      </Stack>
      {item.source === 'family' && (
        <IconButton
          icon="delete-outline"
          label={t('ui.remove', { label: text })}
          onPress={confirmRemoval}
          style={styles.removeButton}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { paddingLeft: size.disc + space.md },
  removeButton: { marginRight: -space.md },
});
