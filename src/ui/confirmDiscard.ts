import { t } from '../i18n/t';
import { confirm } from './confirm';

/** Asks before something typed is thrown away. */
export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('ui.leave.title'),
    body: t('ui.leave.body'),
    confirmLabel: t('ui.leave.discard'),
    cancelLabel: t('ui.leave.stay'),
    danger: true,
  });
}
