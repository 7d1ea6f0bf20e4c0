import { formatDay } from '@eight-bells/contract/core/time';

export const getPlaceInput = (page) => page.getByRole('textbox', { name: 'City, state or ZIP code' });

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export const getBoatCard = (scope, boatName) =>
  scope.getByRole('button', { name: new RegExp(`^${boatName}\\. `) });

export const getMap = (page) => page.getByRole('group', { name: 'Map of boats' });

export const getMapPins = (page) => getMap(page).getByRole('button', { name: /boats? from/i });

export const getSelectedBoats = (page) => page.getByRole('region', { name: 'Boats that leave from here' });

export async function searchCity(page, text) {
  await getPlaceInput(page).fill(text);
  await getPlaceInput(page).press('Enter');
  await page.getByRole('toolbar', { name: 'Filters' }).waitFor();
}

export async function setGuestsFilter(page, guests) {
  await getButton(page, 'Guests').click();
  await page.getByRole('radio', { name: String(guests), exact: true }).click();
}

/** `date` must be in the month that the calendar opens on, or the next. */
export async function setDateFilter(page, date) {
  await getButton(page, 'Date').click();
  await getButton(page, 'Next month').waitFor();
  const day = page.getByRole('button', { name: formatDay(date) });
  if (!(await day.isVisible())) await getButton(page, 'Next month').click();
  await day.click();
}

export async function dragMap(page, deltaX, deltaY) {
  const { x, y, height } = await getMap(page).boundingBox();
  const start = { x: x + 20, y: y + height / 2 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + deltaX, start.y + deltaY, { steps: 3 });
  await page.mouse.up();
}
