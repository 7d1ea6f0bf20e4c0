import { pickCalendarDay } from './forms';
import { getButton, getTextbox } from './locators';

export const getComposer = (page) => getTextbox(page, 'Message');

export const getOfferCard = (page, name) => page.getByRole('group', { name, exact: true });

export const getRequestStrip = (page) => getButton(page, /^Request details/);

export async function pickDate(page, date) {
  await getButton(page, /^Date:/).click();
  await pickCalendarDay(page, date);
}
