import type { GuideSource } from '@eight-bells/contract/guides/guide';
import { openURL } from 'expo-linking';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/t';
import { size, space } from '../../theme/tokens';
import { Glyph } from '../../ui/Glyph';
import { RowGroup } from '../../ui/RowGroup';
import { SectionTitle } from '../../ui/SectionTitle';
import { Stack } from '../../ui/Stack';
import { TappableRow } from '../../ui/TappableRow';
import { Words } from '../../ui/Words';

export function GuideSources({ sources }: { sources: GuideSource[] }) {
  return (
    <Stack>
      <SectionTitle title={t('guides.sources')} />
      <RowGroup>
        {sources.map((source, index) => (
          <SourceRow key={index} source={source} />
        ))}
      </RowGroup>
    </Stack>
  );
}

function SourceRow({ source: { kind, title, url } }: { source: GuideSource }) {
  const kindLabel = t(`guides.sourceKinds.${kind}`);
  if (url === null) {
    return (
      <Stack accessible gap="hair" style={styles.citation}>
        <Words selectable>{title}</Words>
        <Words kind="detail" tone="soft">
          {kindLabel}
        </Words>
      </Stack>
    );
  }
  return (
    <TappableRow
      role="link"
      label={title}
      detail={kindLabel}
      tone="accent"
      trailing={<Glyph name="open-in-new" tone="accent" size={size.iconSmall} />}
      onPress={() => openURL(url)}
    />
  );
}

const styles = StyleSheet.create({ citation: { paddingVertical: space.md } });
