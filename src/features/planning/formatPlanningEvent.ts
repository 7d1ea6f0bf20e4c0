import { formatDay } from '@eight-bells/contract/core/time';
import type { Role } from '@eight-bells/contract/core/wire';
import type { PlanningEvent } from '@eight-bells/contract/planning/events';
import { t } from '../../i18n/t';
import { formatTrip } from './formatRequest';

interface Viewer {
  viewerRole: Role;
  /** The name of the other participant. */
  otherName: string;
}

export function formatPlanningEvent(event: PlanningEvent, { viewerRole, otherName }: Viewer): string {
  const family = { name: viewerRole === 'family' ? t('planning.event.you') : otherName };
  const captain = { name: viewerRole === 'captain' ? t('planning.event.you') : otherName };

  if (event.kind === 'requestSent') {
    return t('planning.event.requestSent', { ...family, date: formatDay(event.date, 'short') });
  }
  if (event.kind === 'requestChanged') {
    const summary = formatTrip(event);
    if (!summary) return t('planning.event.detailsChanged', family);
    return t('planning.event.requestChanged', { ...family, summary });
  }

  switch (event.reason) {
    case 'withdrawn':
    case 'offerDeclined':
      return t(`planning.event.${event.reason}`, family);
    case 'declined':
    case 'offerWithdrawn':
      return t(`planning.event.${event.reason}`, captain);
    case 'bookedElsewhere':
      return t(`planning.event.bookedElsewhere.${viewerRole}`, { name: otherName });
    case 'requestChanged':
      return t('planning.event.offerOutdated');
    default:
      return t(`planning.event.${event.reason}`);
  }
}
