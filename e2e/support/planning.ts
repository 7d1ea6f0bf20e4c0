import { formatDay } from '@eight-bells/contract/core/time';
import { getButton } from './search';

export const getTextbox = (page, name) => page.getByRole('textbox', { name, exact: true });

export const getComposer = (page) => getTextbox(page, 'Message');

export const getOfferCard = (page, name) => page.getByRole('group', { name, exact: true });

export const getRequestStrip = (page) => getButton(page, /^Request details/);

export async function pickDate(page, date) {
  await getButton(page, /^Date:/).click();
  await getButton(page, 'Next month').waitFor();
  const day = getButton(page, formatDay(date));
  while (!(await day.isVisible())) await getButton(page, 'Next month').click();
  await day.click();
}
