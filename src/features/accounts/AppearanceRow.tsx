import { useState } from 'react';
import { t } from '../../i18n/t';
import { setAppearance, useAppearance } from '../../store/settings';
import type { Appearance } from '../../theme/palettes';
import { ActionButton } from '../../ui/ActionButton';
import { ChoiceGroup } from '../../ui/ChoiceGroup';
import type { GlyphName } from '../../ui/Glyph';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';

const CHOICES: { value: Appearance; icon: GlyphName }[] = [
  { value: 'system', icon: 'smartphone' },
  { value: 'light', icon: 'light-mode' },
  { value: 'dark', icon: 'dark-mode' },
  { value: 'highContrast', icon: 'contrast' },
];

export function AppearanceRow() {
  const appearance = useAppearance();
  const [isOpen, setOpen] = useState(false);
  const title = t('profile.appearance.title');
  const close = () => setOpen(false);
  return (
    <>
      <ListRow
        icon="contrast"
        label={title}
        detail={t(`profile.appearance.${appearance}`)}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={isOpen}
        title={title}
        onClose={close}
        footer={<ActionButton label={t('ui.done')} onPress={close} />}
      >
        <ChoiceGroup
          label={title}
          options={CHOICES.map((choice) => ({ ...choice, label: t(`profile.appearance.${choice.value}`) }))}
          value={appearance}
          onChange={setAppearance}
        />
      </Sheet>
    </>
  );
}
