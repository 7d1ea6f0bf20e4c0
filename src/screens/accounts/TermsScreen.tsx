import { PolicyPage } from '../../features/accounts/PolicyPage';
import { t } from '../../i18n/t';

const SECTIONS = ['role', 'paying', 'canceling', 'captains', 'guides', 'conduct'] as const;

export function TermsScreen() {
  const sections = SECTIONS.map((key) => ({
    title: t(`about.terms.${key}.title`),
    body: t(`about.terms.${key}.body`),
  }));
  return <PolicyPage title={t('about.terms.title')} intro={t('about.terms.intro')} sections={sections} />;
}
