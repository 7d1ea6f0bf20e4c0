import { pickCalendarDay } from './forms';
import { getButton } from './locators';

export const getPlaceInput = (page) => page.getByRole('textbox', { name: 'City, state or ZIP code' });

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

export async function setDateFilter(page, date) {
  await getButton(page, 'Date').click();
  await pickCalendarDay(page, date);
}

export async function dragMap(page, deltaX, deltaY) {
  const { x, y, height } = await getMap(page).boundingBox();
  const start = { x: x + 20, y: y + height / 2 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + deltaX, start.y + deltaY, { steps: 3 });
  await page.mouse.up();
}
