import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { paymentRoutes } from '@eight-bells/contract/payments/routes';
import { planningRoutes } from '@eight-bells/contract/planning/routes';
import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_CARDS } from '../../dev/standIns/gateway/testNumbers';
import { OFFER } from '../planning/fixtures';
import { NO_ANSWER, refusal } from '../support/fakeServer';
import { FAMILY } from '../support/people';
import { renderApp, settle } from '../support/renderApp';

const POLL_INTERVAL_MS = 3000;
const REQUEST_TIMEOUT_MS = 15_000;

const CARD_INPUTS = {
  'Card number': TEST_CARDS.approved,
  Expiration: '0344',
  'Security code': '123',
  'Name on card': ' Ruth  Alder',
  'Billing ZIP code': '921011234',
};

const buildProgress = (attempt = null) => ({
  acceptsCards: true,
  attempt: attempt && { id: 'pay_1', failure: null, purchaseId: null, ...attempt },
});
const DECLINED_PROGRESS = buildProgress({ status: 'failed', failure: 'card_declined' });

async function renderCheckout({ response, progress = buildProgress() } = {}) {
  const app = await renderApp({
    signedInAs: FAMILY,
    link: `/checkout/${OFFER.id}`,
    replies: [
      [planningRoutes.readOffer, OFFER],
      [paymentRoutes.readProgress, progress],
      [paymentRoutes.acceptOffer, response],
    ],
  });
  await settle();
  return app;
}

async function submitCard() {
  for (const [label, text] of Object.entries(CARD_INPUTS)) {
    await settle(() => fireEvent.changeText(screen.getByLabelText(label), text));
  }
  await settle(() => void fireEvent.press(screen.getByLabelText('Confirm and pay $900.50')));
}

test('the card inputs request autofill', async () => {
  await renderCheckout();
  const hints = ['Card number', 'Expiration', 'Security code'].map(
    (label) => screen.getByLabelText(label).props.autoComplete,
  );
  expect(hints).toEqual(['cc-number', 'cc-exp', 'cc-csc']);
});

test('the typed card is normalized before it is sent', async () => {
  const { server } = await renderCheckout({ response: refusal('card_declined') });
  await submitCard();
  expect(server.callsTo(paymentRoutes.acceptOffer).map(({ body }) => body.card)).toEqual([
    {
      number: TEST_CARDS.approved,
      expMonth: 3,
      expYear: 2044,
      cvc: '123',
      name: 'Ruth Alder',
      zip: '92101-1234',
    },
  ]);
});

test('a success learned by polling opens the booking', async () => {
  const { server, wait } = await renderCheckout({ response: refusal('payment_checking') });
  await submitCard();
  server.reply(paymentRoutes.readProgress, buildProgress({ status: 'paid', purchaseId: 'booking-1' }));
  await wait(POLL_INTERVAL_MS);
  await settle();
  expect(server.callsTo(bookingRoutes.readBooking)[0].params).toEqual({ id: 'booking-1' });
});

test('a decline learned by polling restores the form with its values', async () => {
  const { server, wait } = await renderCheckout({ response: refusal('payment_checking') });
  await submitCard();
  server.reply(paymentRoutes.readProgress, DECLINED_PROGRESS);
  await wait(POLL_INTERVAL_MS);
  await settle();
  expect(screen.getByText(/Your bank declined this card/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Card number')).toHaveDisplayValue('4242 4242 4242 4242');
});

test('a timeout after an earlier decline is not reported as uncharged', async () => {
  const { wait } = await renderCheckout({ response: NO_ANSWER, progress: DECLINED_PROGRESS });
  await submitCard();
  await wait(REQUEST_TIMEOUT_MS);
  await settle();
  expect(screen.getByText('We could not confirm your payment')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing was charged')).toBeNull();
});

test('a server without a gateway gets no card form', async () => {
  await renderCheckout({ progress: { acceptsCards: false, attempt: null } });
  expect(screen.getByText('Payments are unavailable')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Card number')).toBeNull();
});
