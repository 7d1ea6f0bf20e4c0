import type { SearchQuery } from '@eight-bells/contract/console/input';
import { consoleRoutes as routes } from '@eight-bells/contract/console/routes';
import { formatDollars } from '@eight-bells/contract/core/money';
import type { ProductInput } from '@eight-bells/contract/store/product';
import { sql } from 'kysely';
import { serve } from '../core/area';
import { type Context, transact } from '../core/context';
import { pageByTime } from '../core/paging';
import { refuse } from '../core/refusal';
import { receivePhoto } from '../photos/receivePhoto';
import { PRODUCT_PHOTO_OWNER, saveProduct } from '../store/saveProduct';
import { runAuditedAction, writeAuditEntry } from './auditLog';
import { matchText } from './search';

const selectProducts = (ctx: Context) => ctx.db.selectFrom('products').selectAll();

function listProducts(ctx: Context, { q, ...pageQuery }: SearchQuery) {
  let products = selectProducts(ctx);
  if (q) products = products.where(matchText(sql.ref('name'), q));
  return pageByTime(products, { time: 'createdAt', id: 'id', direction: 'desc' }, pageQuery);
}

async function readProduct(ctx: Context, productId: string) {
  return (await selectProducts(ctx).where('id', '=', productId).executeTakeFirst()) ?? refuse('not_found');
}

const describeProduct = ({ name, priceCents, stockCount, active }: ProductInput) =>
  `${name}, ${formatDollars(priceCents)}, ${stockCount} in stock${active ? '' : ', hidden'}`;

export const productHandlers = [
  serve(routes.listProducts, (ctx, { query }) => listProducts(ctx, query)),
  serve(routes.readProduct, (ctx, { params }) => readProduct(ctx, params.id)),

  serve(routes.createProduct, async (ctx, call) => {
    const productId = await runAuditedAction(ctx, call, async (tx) => {
      const recordId = await saveProduct(tx, call.body);
      return { action: 'createProduct', recordId, detail: describeProduct(call.body) };
    });
    return readProduct(ctx, productId);
  }),

  serve(routes.updateProduct, async (ctx, call) => {
    const { previousStockCount, ...input } = call.body;
    const productId = await runAuditedAction(ctx, call, async (tx) => {
      const recordId = await saveProduct(tx, input, { id: call.params.id, previousStockCount });
      return { action: 'updateProduct', recordId, detail: describeProduct(input) };
    });
    return readProduct(ctx, productId);
  }),

  serve(routes.uploadPhoto, (ctx, { operatorId, request }) =>
    transact(ctx, async (tx) => {
      const photo = await receivePhoto(tx, request, PRODUCT_PHOTO_OWNER);
      await writeAuditEntry(tx, operatorId, { action: 'uploadPhoto' });
      return photo;
    }),
  ),
];
