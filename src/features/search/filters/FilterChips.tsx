import type { BoatFilters, FilterName } from '@eight-bells/contract/search/query';
import { useState } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useLayout } from '../../../hooks/useLayout';
import { t } from '../../../i18n/t';
import { space } from '../../../theme/tokens';
import { ActionButton } from '../../../ui/ActionButton';
import { Chip } from '../../../ui/Chip';
import { Row } from '../../../ui/Row';
import { updateFilters, useFilters } from '../searchStore';
import { FILTER_ICONS, formatFilters } from './filterLabels';
import { DateSheet, GuestsSheet, PriceSheet, ServiceSheet } from './FilterSheets';

/** On a narrower screen, icons would wrap the chips onto a third row. */
const MIN_WIDTH_FOR_ICONS = 390;
const CHIP_ORDER: FilterName[] = ['guests', 'date', 'wheelchair', 'type', 'maxPrice'];
const SHEETS = { guests: GuestsSheet, date: DateSheet, type: ServiceSheet, maxPrice: PriceSheet };

function FilterSheet({ name, onClose }: { name: keyof typeof SHEETS; onClose: () => void }) {
  const filters = useFilters();
  const SheetComponent = SHEETS[name];

  function applyFilters(changes: BoatFilters): void {
    updateFilters(changes);
    onClose();
  }

  const removeButton = filters[name] !== undefined && (
    <ActionButton
      kind="secondary"
      label={t('search.filter.remove')}
      onPress={() => applyFilters({ [name]: undefined })}
    />
  );
  return (
    <SheetComponent filters={filters} removeButton={removeButton} onApply={applyFilters} onClose={onClose} />
  );
}

/** The chips wrap so that all are visible. With `singleRow` they scroll horizontally instead, to save height. */
export function FilterChips({ singleRow }: { singleRow: boolean }) {
  const { gutter, width } = useLayout();
  const filters = useFilters();
  const [openSheet, setOpenSheet] = useState<keyof typeof SHEETS>();
  const activeLabels = formatFilters(filters);

  function handlePress(name: FilterName): void {
    Keyboard.dismiss();
    if (name === 'wheelchair') updateFilters({ wheelchair: filters.wheelchair ? undefined : true });
    else setOpenSheet(name);
  }

  const chips = (
    <Row
      role="toolbar"
      aria-label={t('search.filter.label')}
      wrap={!singleRow}
      style={[styles.chips, { paddingHorizontal: gutter }]}
    >
      {CHIP_ORDER.map((name) => (
        <Chip
          key={name}
          icon={width >= MIN_WIDTH_FOR_ICONS ? FILTER_ICONS[name] : undefined}
          label={activeLabels[name] ?? t(`search.filter.name.${name}`)}
          selected={activeLabels[name] !== undefined}
          onPress={() => handlePress(name)}
        />
      ))}
    </Row>
  );
  return (
    <>
      {singleRow ? (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" style={styles.scroller}>
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
      {openSheet && <FilterSheet name={openSheet} onClose={() => setOpenSheet(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingBottom: space.md },
});
