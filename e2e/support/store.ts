import { fillCard } from './checkout';
import { clickButton, fillFields } from './forms';

/** From a product's screen: adds it to the cart, opens checkout and fills the form without paying. */
export async function fillStoreCheckout(page, cardNumber) {
  await clickButton(page, 'Add to cart');
  await clickButton(page, 'Check out');
  await fillFields(page, {
    'Street address': '418 Alder Street',
    City: 'San Diego',
    State: 'california',
    'ZIP code': '92103',
  });
  await fillCard(page, cardNumber);
}
