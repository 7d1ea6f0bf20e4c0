import { seedCompletedBooking, seedPayoutAccount } from '../dev/given/payouts';
import { TEST_BANK } from '../dev/standIns/gateway/testNumbers';
import { expect, test } from './support/fixtures';

async function saveBankDetails(page, addressFields = {}) {
  const fields = {
    'Routing number': TEST_BANK.routingNumber,
    'Account number': TEST_BANK.accountNumber,
    'Account number again': TEST_BANK.accountNumber,
    ...addressFields,
  };
  for (const [name, value] of Object.entries(fields)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
  await page.getByRole('button', { name: 'Save bank details' }).click();
}

test('a held payout is paid after the captain adds bank details', async ({ world, openApp }) => {
  const { captain } = await seedCompletedBooking(world.ctx);
  const page = await openApp({ as: captain, path: '/payouts' });
  await expect(page.getByText('On hold')).toBeVisible();

  await page.getByRole('button', { name: 'Add bank details' }).click();
  await saveBankDetails(page, {
    'Street address': '1 Harbor Drive',
    City: 'San Diego',
    State: 'california',
    'ZIP code': '92101',
  });
  await expect(page.getByText('Checking account ending in 6789')).toBeVisible();
  await world.runSweeps();

  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(
    page.getByRole('button', { name: /Paid.*Price \$900.*−\$90 Your payout \$810/ }),
  ).toBeVisible();
});

test('a failed payout leads to correcting the bank details', async ({ world, openApp }) => {
  const { captain } = await seedCompletedBooking(world.ctx);
  await seedPayoutAccount(world.ctx, captain.id, { accountNumber: TEST_BANK.closedAccountNumber });
  await world.runSweeps();
  const page = await openApp({ as: captain, path: '/payouts' });
  await expect(page.getByText('A payout did not reach your bank')).toBeVisible();

  await page.getByRole('button', { name: 'Check bank details' }).click();
  await saveBankDetails(page);
  await expect(page.getByText('Checking account ending in 6789')).toBeVisible();
});

test('a payout opens its booking', async ({ world, openApp }) => {
  const { id, captain } = await seedCompletedBooking(world.ctx);
  const page = await openApp({ as: captain, path: '/payouts' });
  await page.getByRole('button', { name: /Your payout \$810/ }).click();
  await expect(page).toHaveURL(new RegExp(`/bookings/${id}`));
});
