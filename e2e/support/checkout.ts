import { TEST_CARDS } from '../../dev/standIns/gateway/testNumbers';

export const getPayButton = (page) => page.getByRole('button', { name: /^Confirm and pay/ });

export async function fillCard(page, cardNumber = TEST_CARDS.approved) {
  await page.getByRole('textbox', { name: 'Card number' }).fill(cardNumber);
  await page.getByRole('textbox', { name: 'Expiration' }).fill('3/44');
  await page.getByRole('textbox', { name: 'Security code' }).fill('123');
  await page.getByRole('textbox', { name: 'Name on card' }).fill('Ruth Okafor');
  await page.getByRole('textbox', { name: 'Billing ZIP code' }).fill('92101');
}

export async function payWithCard(page, cardNumber) {
  await fillCard(page, cardNumber);
  await getPayButton(page).click();
}
