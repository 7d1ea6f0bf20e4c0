import { GENERAL_GUIDE_CODE, type StateGuide } from '@eight-bells/contract/guides/guide';
import { useState } from 'react';
import { t } from '../../i18n/t';
import { themedStyles } from '../../theme/themedStyles';
import { space } from '../../theme/tokens';
import { BlankState } from '../../ui/BlankState';
import { Glyph } from '../../ui/Glyph';
import { RowGroup } from '../../ui/RowGroup';
import { SectionTitle } from '../../ui/SectionTitle';
import { Stack } from '../../ui/Stack';
import { TappableRow } from '../../ui/TappableRow';
import { TextBox } from '../../ui/TextBox';
import { Words } from '../../ui/Words';
import { searchStates } from './searchStates';

interface GuideListProps {
  guides: StateGuide[];
  selectedCode: string | undefined;
  onOpen: (stateCode: string) => void;
}

export function GuideList({ guides, selectedCode, onOpen }: GuideListProps) {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const matches = searchStates(query);
  const generalGuide = guides.find(({ stateCode }) => stateCode === GENERAL_GUIDE_CODE);
  const stateGuides = guides.filter((guide) => guide !== generalGuide);
  const hasGuide = (code: string) => guides.some(({ stateCode }) => stateCode === code);

  function renderRow(code: string, label: string, detail?: string) {
    const isSelected = code === selectedCode;
    return (
      <TappableRow
        key={code}
        label={label}
        detail={detail}
        strong={isSelected}
        selected={isSelected || undefined}
        leading={code === GENERAL_GUIDE_CODE && <Glyph name="menu-book" tone="accent" />}
        trailing={<Glyph name="chevron-right" tone="soft" />}
        style={isSelected && styles.selectedRow}
        onPress={() => onOpen(code)}
      />
    );
  }

  return (
    <>
      <Stack>
        <Words tone="soft">{t('guides.introduction')}</Words>
        <TextBox
          preset="search"
          label={t('guides.search')}
          placeholder={t('guides.search')}
          value={query}
          onChangeText={setQuery}
        />
      </Stack>
      {!isSearching && (
        <>
          {generalGuide && (
            <RowGroup>
              {renderRow(GENERAL_GUIDE_CODE, generalGuide.title, t('guides.generalDetail'))}
            </RowGroup>
          )}
          <Stack>
            <SectionTitle title={t('guides.stateGuides')} />
            <RowGroup>{stateGuides.map(({ stateCode, title }) => renderRow(stateCode, title))}</RowGroup>
          </Stack>
        </>
      )}
      {matches.length > 0 && (
        <RowGroup>
          {matches.map(({ code, name }) =>
            renderRow(code, name, hasGuide(code) ? undefined : t('guides.usesGeneral')),
          )}
        </RowGroup>
      )}
      {isSearching && matches.length === 0 && (
        <BlankState icon="search-off" title={t('guides.noMatch.title')} body={t('guides.noMatch.body')} />
      )}
    </>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  selectedRow: { marginHorizontal: -space.lg, paddingHorizontal: space.lg, backgroundColor: tones.info.fill },
}));
