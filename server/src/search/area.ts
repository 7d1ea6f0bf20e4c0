import { searchRoutes } from '@eight-bells/contract/search/routes';
import { type Area, serve } from '../core/area';
import { buildSinglePage } from '../core/paging';
import { findAlternatives } from './alternatives';
import { currentCensus, withBoatCount } from './census';
import { citiesByCoast } from './coasts';
import { listBoatsById } from './listBoatsById';
import { nearestTown } from './places/gazetteer';
import { readBoat } from './readBoat';
import { listDockPins, searchBoats } from './searchBoats';
import { suggestPlaces } from './suggestPlaces';

const SUGGESTION_LIMIT = 8;

/** A position farther than this from every US place is taken to be abroad. */
const ABROAD_MILES = 30;

export const searchArea: Area = {
  routes: [
    serve(searchRoutes.cities, async (ctx, { query: { q = '' } }) => {
      const census = await currentCensus(ctx);
      return buildSinglePage(
        suggestPlaces(census, q, SUGGESTION_LIMIT).map((place) => withBoatCount(census, place)),
      );
    }),
    serve(searchRoutes.nearestCity, (_ctx, { query }) => ({
      place: nearestTown(query, ABROAD_MILES) ?? null,
    })),
    serve(searchRoutes.coasts, async (ctx) => buildSinglePage(citiesByCoast(await currentCensus(ctx)))),
    serve(searchRoutes.boats, (ctx, { query }) => searchBoats(ctx, query)),
    serve(searchRoutes.pins, async (ctx, { query }) => buildSinglePage(await listDockPins(ctx, query))),
    serve(searchRoutes.alternatives, (ctx, { query }) => findAlternatives(ctx, query)),
    serve(searchRoutes.shortlist, async (ctx, { query }) =>
      buildSinglePage(await listBoatsById(ctx, query.ids)),
    ),
    serve(searchRoutes.boat, (ctx, { params }) => readBoat(ctx, params.id)),
  ],
};
