import { useState } from 'react';
import { useDevice } from '../../hooks/useDevice';
import { t } from '../../i18n/t';
import { reportError } from '../../services/runtime';
import { ActionButton } from '../../ui/ActionButton';
import { afterDismissal } from '../../ui/layers';
import { showNotice } from '../../ui/notice';
import { Sheet } from '../../ui/Sheet';
import { Words } from '../../ui/Words';
import { keepPhoto, type KeptPhoto } from './keptPhotos';

const SOURCES = [
  { source: 'library', icon: 'photo-library' },
  { source: 'camera', icon: 'photo-camera' },
] as const;

type Source = (typeof SOURCES)[number]['source'];

interface PhotoChooserProps {
  open: boolean;
  /** How many photos may be chosen at once. */
  limit?: number;
  onClose: () => void;
  onChosen: (photos: KeptPhoto[]) => unknown;
  /** Awaited with `true` before the system picker opens, and called with `false` after it closes. */
  onPickingChange?: (isPicking: boolean) => unknown;
}

/** Offers the library or the camera. Keep it mounted while closed: it also shows the hint after a denial. */
export function PhotoChooser({ open, limit = 1, onClose, onChosen, onPickingChange }: PhotoChooserProps) {
  const { photoPicker, openSettings } = useDevice();
  const [denied, setDenied] = useState<Source | null>(null);

  async function pickPhotos(source: Source): Promise<void> {
    try {
      await onPickingChange?.(true);
      const result = await photoPicker.pick(source, limit);
      if (result.outcome === 'picked') onChosen(await Promise.all(result.photos.map(keepPhoto)));
      if (result.outcome === 'denied') setDenied(source);
      if (result.outcome === 'unreadable') showNotice({ tone: 'danger', text: t('photos.unreadable') });
    } catch (error) {
      reportError(error);
      showNotice({ tone: 'danger', text: t('photos.notKept') });
    }
    onPickingChange?.(false);
  }

  function choose(source: Source): void {
    onClose();
    afterDismissal(() => void pickPhotos(source));
  }

  function goToSettings(): void {
    setDenied(null);
    openSettings().catch(reportError);
  }

  return (
    <>
      <Sheet open={open} title={t('photos.add', { count: limit })} onClose={onClose}>
        {SOURCES.map(({ source, icon }) => (
          <ActionButton
            key={source}
            kind="secondary"
            icon={icon}
            label={t(`photos.${source}.choose`)}
            onPress={() => choose(source)}
          />
        ))}
      </Sheet>
      {denied && (
        <Sheet
          title={t(`photos.${denied}.deniedTitle`)}
          onClose={() => setDenied(null)}
          footer={<ActionButton label={t('photos.openSettings')} onPress={goToSettings} />}
        >
          <Words>{t(`photos.${denied}.deniedHint`)}</Words>
        </Sheet>
      )}
    </>
  );
}
