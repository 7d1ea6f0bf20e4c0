import { useAnnouncement } from '../hooks/useAnnouncement';
import { t } from '../i18n/t';
import { lettering } from '../theme/tokens';
import { Glyph } from './Glyph';
import { Row } from './Row';
import { Words } from './Words';

export function FieldError({ label, error }: { label: string; error?: string }) {
  useAnnouncement(error && t('ui.field.named', { label, value: error }));
  if (!error) return null;
  return (
    <Row gap="xs" align="flex-start">
      <Glyph name="error-outline" tone="danger" size={lettering.label.lineHeight} />
      <Words role="alert" kind="label" tone="danger">
        {error}
      </Words>
    </Row>
  );
}
