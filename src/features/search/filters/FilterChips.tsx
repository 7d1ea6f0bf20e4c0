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

/** The widest chip is last, so that a phone's edge cuts through it and shows that the row scrolls. */
const CHIP_ORDER: FilterName[] = ['guests', 'date', 'type', 'maxPrice', 'wheelchair'];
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

/** One row, which scrolls horizontally. Phones omit the icons so that more chips are visible. */
export function FilterChips() {
  const { gutter, isTablet } = useLayout();
  const filters = useFilters();
  const [openSheet, setOpenSheet] = useState<keyof typeof SHEETS>();
  const activeLabels = formatFilters(filters);

  function handlePress(name: FilterName): void {
    Keyboard.dismiss();
    if (name === 'wheelchair') updateFilters({ wheelchair: filters.wheelchair ? undefined : true });
    else setOpenSheet(name);
  }

  return (
    <>
      <ScrollView horizontal keyboardShouldPersistTaps="handled" style={styles.scroller}>
        <Row
          role="toolbar"
          aria-label={t('search.filter.label')}
          style={[styles.chips, { paddingHorizontal: gutter }]}
        >
          {CHIP_ORDER.map((name) => (
            <Chip
              key={name}
              icon={isTablet ? FILTER_ICONS[name] : undefined}
              label={activeLabels[name] ?? t(`search.filter.name.${name}`)}
              selected={activeLabels[name] !== undefined}
              onPress={() => handlePress(name)}
            />
          ))}
        </Row>
      </ScrollView>
      {openSheet && <FilterSheet name={openSheet} onClose={() => setOpenSheet(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingBottom: space.md },
});
