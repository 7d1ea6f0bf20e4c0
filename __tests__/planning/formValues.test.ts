import { listOfferChanges } from '../../src/features/planning/offerChanges';
import { buildOfferDefaults } from '../../src/features/planning/offerFormValues';
import { buildRequestDefaults } from '../../src/features/planning/requestFormValues';
import { BOAT, BOAT_DAYS, OFFER, REQUEST } from './fixtures';

describe('buildRequestDefaults', () => {
  const buildDefaults = (prefill, sourceRequest?) =>
    buildRequestDefaults({ serviceTypes: BOAT.serviceTypes, days: BOAT_DAYS, prefill, sourceRequest });

  test('prefers the search filters to the source request', () => {
    expect(buildDefaults({ guests: 10 }, REQUEST).values).toMatchObject({
      groupSize: '10',
      wishes: 'A reading',
    });
  });

  test('drops a date that is taken', () => {
    expect(buildDefaults({ date: '2090-03-15' })).toMatchObject({
      values: { date: '' },
      unavailableDate: '2090-03-15',
    });
  });
});

describe('buildOfferDefaults', () => {
  test('uses the price list for a first offer', () => {
    expect(buildOfferDefaults(REQUEST)).toMatchObject({
      amountCents: '910',
      inclusions: 'Morning trip\nPort fee',
      date: REQUEST.date,
    });
  });

  test('uses the latest offer for a revision', () => {
    const defaults = buildOfferDefaults({ ...REQUEST, offers: [OFFER] });
    expect(defaults).toMatchObject({ amountCents: '900.50', localTime: '16:30', durationMin: '90' });
  });

  test('recomputes the price after the group size changes', () => {
    expect(buildOfferDefaults({ ...REQUEST, groupSize: 10, offers: [OFFER] }).amountCents).toBe('950');
  });

  test('uses the new date after the request date changes', () => {
    expect(buildOfferDefaults({ ...REQUEST, date: '2090-04-01', offers: [OFFER] }).date).toBe('2090-04-01');
  });

  test.each([
    ['Sunset, 2.5 hours', '150'],
    ['3-hour trip', '180'],
    ['Morning, 90 minutes', '90'],
    ['1 hr 15 min', '75'],
    ['Up to 6 guests', '120'],
  ])('reads the package label "%s" as %s minutes', (label, expectedDuration) => {
    const boat = { ...BOAT, prices: [{ ...BOAT.prices[0], label }] };
    expect(buildOfferDefaults({ ...REQUEST, boat }).durationMin).toBe(expectedDuration);
  });
});

test.each([
  [{ amountCents: 95_050 }, ['$50 more (was $900.50)']],
  [{ startTime: '2090-03-20T09:00:00-07:00' }, ['Start was 4:30 PM PDT']],
  [{ startTime: '2090-03-21T16:30:00-07:00' }, ['Start was Mon, Mar 20 at 4:30 PM PDT']],
  [{ durationMin: 120 }, ['Length was 1 hour 30 minutes']],
  [{ inclusions: 'Lunch' }, ['Added: Lunch', 'Removed: Rose petals']],
  [{ inclusions: '- Rose petals\n' }, []],
])('listOfferChanges describes %j', (changes, expectedLines) => {
  expect(listOfferChanges(OFFER, { ...OFFER, ...changes })).toEqual(expectedLines);
});
