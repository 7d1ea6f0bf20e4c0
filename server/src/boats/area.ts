import { boatRoutes } from '@eight-bells/contract/boats/routes';
import { type Area, serve } from '../core/area';
import { createOnce } from '../core/once';
import { deleteBoat } from './deleteBoat';
import { locateDeparture, namedZone } from './departureZone';
import { listOwnBoats, requireOwnBoat, setBoatActive } from './ownBoats';
import { hasSameText } from './publicText';
import { saveBoat } from './saveBoat';

export const boatsArea: Area = {
  routes: [
    serve(boatRoutes.list, (ctx, { viewer, query }) => listOwnBoats(ctx, viewer.userId, query)),
    serve(boatRoutes.read, (ctx, { viewer, params }) => requireOwnBoat(ctx, viewer.userId, params.id)),
    serve(boatRoutes.departureZone, (_ctx, { query }) => namedZone(locateDeparture(query).timeZone)),

    serve(boatRoutes.create, async (ctx, call) => {
      const { viewer, body } = call;
      const id = await createOnce(ctx, call, (tx) => saveBoat(tx, viewer.userId, body));
      const boat = await requireOwnBoat(ctx, viewer.userId, id);
      return { ...boat, contactHidden: !hasSameText(boat, body) };
    }),

    serve(boatRoutes.update, async (ctx, { viewer, params, body }) => {
      await saveBoat(ctx, viewer.userId, body, params.id);
      const boat = await requireOwnBoat(ctx, viewer.userId, params.id);
      return { ...boat, contactHidden: !hasSameText(boat, body) };
    }),

    serve(boatRoutes.setActive, async (ctx, { viewer, params, body }) => {
      await setBoatActive(ctx, viewer.userId, params.id, body.active);
      return requireOwnBoat(ctx, viewer.userId, params.id);
    }),

    serve(boatRoutes.remove, (ctx, { viewer, params }) => deleteBoat(ctx, viewer.userId, params.id)),
  ],
};
