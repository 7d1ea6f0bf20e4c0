import { consoleRoutes as routes } from '@eight-bells/contract/console/routes';
import type { Route } from '@eight-bells/contract/core/route';
import type { Page } from '@eight-bells/contract/core/wire';
import type { DataProvider, GetListParams, GetOneParams, RaRecord } from 'react-admin';
import { callApi, sendRequest } from './client';

const RESOURCE_ROUTES: Record<string, { list: Route; read?: Route }> = {
  captains: { list: routes.listCaptains, read: routes.readCaptain },
  disputes: { list: routes.listDisputes, read: routes.readDispute },
  bookings: { list: routes.listBookings, read: routes.readBooking },
  orders: { list: routes.listOrders, read: routes.readOrder },
  products: { list: routes.listProducts, read: routes.readProduct },
  guides: { list: routes.listGuides, read: routes.readGuide },
  payments: { list: routes.listPayments },
  refunds: { list: routes.listRefunds },
  payouts: { list: routes.listPayouts },
  audit: { list: routes.listAuditEntries },
};

function getRoute(resource: string, operation: 'list' | 'read'): Route {
  const route = RESOURCE_ROUTES[resource]?.[operation];
  if (!route) throw new Error(`Resource "${resource}" has no ${operation} route`);
  return route;
}

/** Maps react-admin's page numbers to the API's cursors. An infinite list requests its pages in order. */
const cursorsByPage = new Map<string, string | null>();

async function getList<Item extends RaRecord>(resource: string, params: GetListParams) {
  const { page = 1, perPage } = params.pagination ?? {};
  const filter = params.filter as object;
  const buildKey = (pageNumber: number) => JSON.stringify([resource, filter, pageNumber]);
  const query = { ...filter, limit: perPage, cursor: cursorsByPage.get(buildKey(page)) };
  const response = await sendRequest(getRoute(resource, 'list'), { query });
  const { items, nextCursor } = (await response.json()) as Page<Item>;
  cursorsByPage.set(buildKey(page + 1), nextCursor);
  return { data: items, pageInfo: { hasNextPage: nextCursor !== null, hasPreviousPage: false } };
}

async function getOne<Item extends RaRecord>(resource: string, { id }: GetOneParams<Item>) {
  const response = await sendRequest(getRoute(resource, 'read'), { params: { id } });
  return { data: (await response.json()) as Item };
}

function rejectUnsupported(resource: string): Promise<never> {
  return Promise.reject(
    new Error(`Resource "${resource}" supports only getList and getOne. Write with useAction`),
  );
}

export const dataProvider = {
  getList,
  getOne,
  getMany: rejectUnsupported,
  getManyReference: rejectUnsupported,
  create: rejectUnsupported,
  update: rejectUnsupported,
  updateMany: rejectUnsupported,
  delete: rejectUnsupported,
  deleteMany: rejectUnsupported,
  callApi,
  sendRequest,
} satisfies DataProvider;
