import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { readLatestCode } from '../../../dev/standIns/readLatestCode';

export const PASSWORD = 'a long calm harbor';
export const NEW_PASSWORD = 'another quiet bay';

export const buildWrongCode = (code) => (code === '000000' ? '111111' : '000000');

/** Calls a route that sends a one-time code, and returns the delivered code. */
export async function requestCode(world, caller, route, body) {
  await world.call(caller, route, { body });
  await world.finishJobs();
  return readLatestCode(world.mailbox, body.email ?? body.phone);
}

export const isTokenValid = async (world, caller) => (await world.send(caller, accountRoutes.me)).ok;

/** Everything that an anonymous caller can read of a response, for comparing two of them. */
export async function fetchRawResponse(world, route, body) {
  const response = await world.send(null, route, { body });
  return { status: response.status, body: await response.text() };
}
