import { formatDay } from '@eight-bells/contract/core/time';

/** Screens lower in the navigation stack stay mounted but hidden, and can contain the same text. */
export const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true }).first();

/** Matches part of the accessible name, because a row's name includes its detail text. */
export const pressButton = (page, name) => page.getByRole('button', { name }).click();

/** Picks `date` in an open calendar that shows its month or the one before. */
export async function pickDate(page, date) {
  const nextMonth = page.getByRole('button', { name: 'Next month' });
  const day = page.getByRole('button', { name: formatDay(date) });
  await nextMonth.waitFor();
  if (!(await day.isVisible())) await nextMonth.click();
  await day.click();
}
