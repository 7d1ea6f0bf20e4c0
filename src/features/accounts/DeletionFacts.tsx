import { StyleSheet } from 'react-native';
import { t } from '../../i18n/t';
import { useIsCaptain } from '../../store/mode';
import { Card } from '../../ui/Card';
import { Glyph, type GlyphName } from '../../ui/Glyph';
import { Row } from '../../ui/Row';
import { SectionTitle } from '../../ui/SectionTitle';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';

function Fact({ icon, text }: { icon: GlyphName; text: string }) {
  return (
    <Row gap="md" align="flex-start">
      <Glyph name={icon} tone="soft" />
      <Words style={styles.text}>{text}</Words>
    </Row>
  );
}

export function DeletionFacts() {
  const isCaptain = useIsCaptain();
  return (
    <>
      <Stack>
        <SectionTitle title={t('profile.deletion.removed')} />
        <Card>
          <Fact icon="person-outline" text={t('profile.deletion.details')} />
          <Fact icon="chat-bubble-outline" text={t('profile.deletion.words')} />
          {isCaptain && <Fact icon="directions-boat" text={t('profile.deletion.papers')} />}
        </Card>
      </Stack>
      <Stack>
        <SectionTitle title={t('profile.deletion.kept')} />
        <Card>
          <Fact icon="receipt-long" text={t('profile.deletion.records')} />
          <Fact icon="payments" text={t('profile.deletion.owed')} />
        </Card>
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
