import { givenBoat } from '../../../dev/given/captains';
import { seedOperator } from '../../../dev/given/console';
import { seedBooking } from '../../../dev/given/payments';
import { seedOffer, seedRequest } from '../../../dev/given/planning';
import { seedOrder, seedProduct } from '../../../dev/given/store';

const MIN_DAYS_AHEAD = 10;
const MAX_DAYS_AHEAD = 360;

/** Builders that share one boat, product and operator, because photos and password hashes dominate seeding time. */
export async function createFixtures(world) {
  const { ctx } = world;
  const product = await seedProduct(ctx, { stockCount: 100_000 });
  let boat = await givenBoat(ctx);
  let daysAhead = MIN_DAYS_AHEAD;

  async function reserveDay() {
    if (daysAhead === MAX_DAYS_AHEAD) {
      boat = await givenBoat(ctx);
      daysAhead = MIN_DAYS_AHEAD;
    }
    return { boat, daysAhead: daysAhead++ };
  }

  return {
    world,
    ctx,
    boat,
    product,
    operator: await seedOperator(ctx),
    seedRequest: async () => seedRequest(ctx, await reserveDay()),
    seedOffer: async () => seedOffer(ctx, await reserveDay()),
    seedBooking: async () => seedBooking(ctx, await reserveDay()),
    seedOrder: () => seedOrder(ctx, { items: [{ productId: product.id, qty: 1 }] }),
    resetRateLimits: () => ctx.db.deleteFrom('rateLimits').execute(),
  };
}
