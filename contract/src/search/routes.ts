import { z } from 'zod';
import { defineRoutes } from '../core/route';
import { idParams, latitude, longitude, pageOf } from '../core/wire';
import { alternatives, boatDetail, dockPin, pricedBoat, searchResult } from './listing';
import { city, coastCities, place } from './place';
import { boatListQuery, placeText, searchQuery, shortlistQuery } from './query';

export const searchRoutes = defineRoutes({
  cities: {
    method: 'GET',
    path: '/cities',
    summary: 'US places that the typed text could mean, best first',
    access: 'public',
    query: z.object({ q: placeText }),
    response: pageOf(city),
  },
  nearestCity: {
    method: 'GET',
    path: '/cities/nearest',
    summary: 'The US place nearest a position, or null outside the United States',
    access: 'public',
    query: z.object({
      lat: z.coerce.number<number>().pipe(latitude),
      lng: z.coerce.number<number>().pipe(longitude),
    }),
    response: z.object({ place: place.nullable() }),
  },
  coasts: {
    method: 'GET',
    path: '/coasts',
    summary: 'The cities that have boats, by coast',
    access: 'public',
    response: pageOf(coastCities),
  },
  boats: {
    method: 'GET',
    path: '/boats',
    summary: 'Boats within 50 miles of a city or position, nearest first',
    access: 'public',
    query: boatListQuery,
    response: pageOf(searchResult).extend({ place: place.nullable().describe('What `city` was read as') }),
  },
  pins: {
    method: 'GET',
    path: '/boats/pins',
    summary: 'Every match of a search, grouped by dock',
    access: 'public',
    query: searchQuery,
    response: pageOf(dockPin),
  },
  alternatives: {
    method: 'GET',
    path: '/boats/alternatives',
    summary: 'Ways on from a search that found nothing',
    access: 'public',
    query: searchQuery,
    response: alternatives,
  },
  shortlist: {
    method: 'GET',
    path: '/boats/shortlist',
    summary: 'The boats among the given ids that are still listed',
    access: 'public',
    query: shortlistQuery,
    response: pageOf(pricedBoat),
  },
  boat: {
    method: 'GET',
    path: '/boats/:id',
    summary: 'A listed boat',
    access: 'public',
    params: idParams,
    response: boatDetail,
  },
});
