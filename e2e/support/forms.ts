import { formatDay } from '@eight-bells/contract/core/time';
import { getButton } from './locators';

export const clickButton = (page, name) => getButton(page, name).click();

/** Matches part of the accessible name, because a row's name includes its detail text. */
export const clickButtonContaining = (page, text) => page.getByRole('button', { name: text }).click();

/** Fills the visible inputs by label. */
export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
  }
}

/** Picks `date` in an open calendar that shows its month or an earlier one. */
export async function pickCalendarDay(page, date) {
  const nextMonth = getButton(page, 'Next month');
  const day = page.getByRole('button', { name: formatDay(date) });
  await nextMonth.waitFor();
  while (!(await day.isVisible())) await nextMonth.click();
  await day.click();
}
