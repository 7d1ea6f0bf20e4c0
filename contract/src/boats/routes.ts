import { z } from 'zod';
import { defineRoutes } from '../core/route';
import { idParams, latitude, longitude, pageOf, pageQuery } from '../core/wire';
import { boatFields } from './boat';
import { boatListing, departureZone, ownBoat, savedBoat } from './listing';

export const boatRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/captain/boats',
    summary: "The captain's own boats, oldest first",
    access: 'captain',
    query: pageQuery,
    response: pageOf(ownBoat),
  },
  create: {
    method: 'POST',
    path: '/captain/boats',
    summary: 'Add a boat',
    access: 'captain',
    body: boatListing,
    response: savedBoat,
    idempotent: true,
  },
  read: {
    method: 'GET',
    path: '/captain/boats/:id',
    summary: "One of the captain's own boats",
    access: 'party',
    params: idParams,
    response: ownBoat,
  },
  update: {
    method: 'PUT',
    path: '/captain/boats/:id',
    summary: "Replace a boat's listing",
    access: 'party',
    params: idParams,
    body: boatListing,
    response: savedBoat,
  },
  setActive: {
    method: 'PATCH',
    path: '/captain/boats/:id',
    summary: 'Deactivate a boat, or make it active again',
    access: 'party',
    params: idParams,
    body: z.strictObject({ active: z.boolean() }),
    response: ownBoat,
  },
  remove: {
    method: 'DELETE',
    path: '/captain/boats/:id',
    summary: 'Delete a boat that has no upcoming booking, and end its open requests',
    access: 'party',
    params: idParams,
  },
  departureZone: {
    method: 'GET',
    path: '/captain/departure-zone',
    summary: 'Check a departure point against its home city, and name its time zone',
    access: 'captain',
    query: boatFields.pick({ city: true, state: true }).extend({
      lat: z.coerce.number<number>().pipe(latitude),
      lng: z.coerce.number<number>().pipe(longitude),
    }),
    response: departureZone,
  },
});
