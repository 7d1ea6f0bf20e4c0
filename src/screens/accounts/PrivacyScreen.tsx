import { PolicyPage } from '../../features/accounts/PolicyPage';
import { t } from '../../i18n/t';

const SECTIONS = ['kept', 'seen', 'cards', 'location', 'others', 'choices'] as const;

export function PrivacyScreen() {
  const sections = SECTIONS.map((key) => ({
    title: t(`about.privacy.${key}.title`),
    body: t(`about.privacy.${key}.body`),
  }));
  return <PolicyPage title={t('about.privacy.title')} intro={t('about.privacy.intro')} sections={sections} />;
}
