import { captainRoutes } from '@eight-bells/contract/captains/routes';
import { searchRoutes } from '@eight-bells/contract/search/routes';
import { givenPapers } from '../../../dev/given/captains';

export const createCaptainClient = (world) => ({
  getProfile: (captain) => world.call(captain, captainRoutes.profile),

  submitPapers: async (person, changes = {}) =>
    world.call(person, captainRoutes.submit, { body: await givenPapers(world.ctx, person, changes) }),

  /** Whether a visitor's search of the boat's home city returns it. */
  async isBoatListed(boat) {
    const query = { city: `${boat.city}, ${boat.state}`, limit: 100 };
    const { items } = await world.call(null, searchRoutes.boats, { query });
    return items.some(({ id }) => id === boat.id);
  },
});
