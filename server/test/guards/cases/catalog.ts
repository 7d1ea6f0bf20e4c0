import { alertRoutes } from '@eight-bells/contract/alerts/routes';
import { guideRoutes } from '@eight-bells/contract/guides/routes';
import { healthRoutes } from '@eight-bells/contract/health/routes';
import { photoRoutes } from '@eight-bells/contract/photos/routes';
import { searchRoutes } from '@eight-bells/contract/search/routes';
import { storeRoutes } from '@eight-bells/contract/store/routes';
import { givenPerson } from '../../../../dev/given/accounts';
import { buildCard } from '../../../../dev/given/payments';
import { plainJpeg } from '../../../../dev/given/photos';
import { SHIPPING_ADDRESS } from '../../../../dev/given/store';
import { getPhotoId } from '../../../src/photos/photos';
import { readBoatDays } from '../../../src/planning/tripDays';

export const SEARCHER_POSITION = { lat: 32.693817, lng: -117.184629 };
const DOCK_BOUNDS = { south: 32, west: -118, north: 33, east: -117 };

async function buildSearchQuery({ ctx, boat }) {
  const { from: date } = await readBoatDays(ctx, boat.id);
  const filters = { guests: 4, type: 'scattering', maxPrice: 200_000, date, wheelchair: false };
  return { ...SEARCHER_POSITION, city: 'San Diego', ...filters };
}

export const CATALOG_CASES = [
  [healthRoutes.check, () => ({})],
  [alertRoutes.open, () => ({ query: { to: '/profile' } })],
  [guideRoutes.listGuides, () => ({})],

  [searchRoutes.cities, () => ({ query: { q: 'san di' } })],
  [searchRoutes.nearestCity, () => ({ query: SEARCHER_POSITION })],
  [searchRoutes.coasts, () => ({})],
  [
    searchRoutes.boats,
    async (fixtures) => ({ query: { ...(await buildSearchQuery(fixtures)), ...DOCK_BOUNDS } }),
  ],
  [searchRoutes.pins, async (fixtures) => ({ query: await buildSearchQuery(fixtures) })],
  [searchRoutes.alternatives, async (fixtures) => ({ query: await buildSearchQuery(fixtures) })],
  [searchRoutes.shortlist, ({ boat }) => ({ query: { ids: boat.id } })],
  [searchRoutes.boat, ({ boat }) => ({ params: { id: boat.id } })],

  [
    photoRoutes.read,
    ({ boat }) => ({ params: { id: getPhotoId(boat.photos[0]) }, query: { size: 'thumb' } }),
  ],
  [
    photoRoutes.upload,
    async ({ ctx }) => ({
      owner: await givenPerson(ctx),
      query: { purpose: 'message' },
      photo: await plainJpeg(),
    }),
  ],

  [storeRoutes.listProducts, ({ product }) => ({ query: { category: 'urn', ids: product.id } })],
  [storeRoutes.readProduct, ({ product }) => ({ params: { id: product.id } })],
  [
    storeRoutes.createOrder,
    async ({ ctx, product }) => ({
      owner: await givenPerson(ctx),
      body: {
        items: [{ productId: product.id, qty: 1, priceCents: product.priceCents }],
        shippingAddress: SHIPPING_ADDRESS,
        card: buildCard(),
      },
    }),
  ],
  [
    storeRoutes.listOrders,
    async ({ seedOrder }) => {
      const { id, buyer } = await seedOrder();
      return { owner: buyer, privateValue: id };
    },
  ],
  [
    storeRoutes.readOrder,
    async ({ seedOrder }) => {
      const { id, buyer } = await seedOrder();
      return { owner: buyer, params: { id } };
    },
  ],
];
