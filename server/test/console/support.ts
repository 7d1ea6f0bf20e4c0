import { consoleRoutes } from '@eight-bells/contract/console/routes';
import { seedOperator } from '../../../dev/given/console';

/** Calls console routes by name as a new operator. */
export async function createOperatorClient(world) {
  const operator = await seedOperator(world.ctx);
  const callRoute = (name, input) => world.call(operator, consoleRoutes[name], input);
  const listItems = async (name, query) => (await callRoute(name, { query })).items;
  return {
    operator,
    callRoute,
    listItems,
    callById: (name, id, body, headers) => callRoute(name, { params: { id }, body, headers }),
    fetchPhoto: (name, id, url) =>
      world.send(operator, consoleRoutes[name], { params: { id, photoId: url.split('/').at(-1) } }),
    /** The audited actions that concern `user`, newest first. */
    listActions: async (user) =>
      (await listItems('listAuditEntries', { q: user.email })).map(({ action }) => action),
  };
}

/** Runs `callback` while every insert into audit_log fails. */
export async function withFailingAuditLog({ ctx: { pool } }, callback) {
  await pool.query('alter table audit_log add constraint injected_failure check (false) not valid');
  try {
    await callback();
  } finally {
    await pool.query('alter table audit_log drop constraint injected_failure');
  }
}
