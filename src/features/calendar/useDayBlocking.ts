import { calendarRoutes } from '@eight-bells/contract/calendar/routes';
import { formatDay } from '@eight-bells/contract/core/time';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { t } from '../../i18n/t';
import { CallFailure } from '../../services/callFailure';
import { refreshPaths } from '../../services/reads';
import { runtime } from '../../services/runtime';
import { confirm } from '../../ui/confirm';
import { showFailureNotice } from '../../ui/notice';

const confirmWithdrawal = (date: string, count: number) =>
  confirm({
    title: t('calendar.withdraw.title', { day: formatDay(date, 'short') }),
    body: t('calendar.withdraw.body', { count }),
    confirmLabel: t('calendar.withdraw.confirm', { count }),
    cancelLabel: t('calendar.withdraw.keep'),
    danger: true,
  });

/** The server, not the cached month, says whether the day has open offers, so none is withdrawn unasked. */
async function requestBlock(date: string, withdrawOffers = false): Promise<void> {
  try {
    await runtime().api.call(calendarRoutes.block, { params: { date }, body: { withdrawOffers } });
    AccessibilityInfo.announceForAccessibility(t('calendar.nowBlocked', { day: formatDay(date) }));
  } catch (error) {
    if (!(error instanceof CallFailure) || error.code !== 'calendar_day_has_offers') throw error;
    if (await confirmWithdrawal(date, Number(error.limit))) await requestBlock(date, true);
  }
}

async function requestUnblock(date: string): Promise<void> {
  await runtime().api.call(calendarRoutes.unblock, { params: { date } });
  AccessibilityInfo.announceForAccessibility(t('calendar.nowOpen', { day: formatDay(date) }));
}

/** A date is in `pendingDates` from the tap until the calendar has been read again. Several can be at once. */
export function useDayBlocking() {
  const [pendingDates, setPendingDates] = useState<string[]>([]);

  async function changeDay(date: string, sendRequest: (date: string) => Promise<void>): Promise<void> {
    if (pendingDates.includes(date)) return;
    setPendingDates((dates) => [...dates, date]);
    try {
      await sendRequest(date);
    } catch (error) {
      showFailureNotice(error);
    }
    await refreshPaths([calendarRoutes.month.path]);
    setPendingDates((dates) => dates.filter((pendingDate) => pendingDate !== date));
  }

  return {
    pendingDates,
    blockDay: (date: string) => changeDay(date, requestBlock),
    unblockDay: (date: string) => changeDay(date, requestUnblock),
  };
}
