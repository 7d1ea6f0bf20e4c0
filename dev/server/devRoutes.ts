import { readFile } from 'node:fs/promises';
import type { Clock } from '@eight-bells/server/core/context';
import { shippedPath } from '@eight-bells/server/paths';
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { mailboxPage } from './mailboxPage';
import type { StandIns } from './standIns';

const SMALLEST_TOWN = 1500;

async function readTowns() {
  const rows = (await readFile(shippedPath('data', 'us-places.tsv'), 'utf8')).split('\n');
  return rows
    .map((row) => row.split('\t'))
    .filter((cells) => Number(cells[4]) >= SMALLEST_TOWN)
    .map(([name, , lat, lng, population]) => [name, Number(lat), Number(lng), Number(population)]);
}

export async function addDevRoutes(http: FastifyInstance, standIns: StandIns, clock: Clock): Promise<void> {
  // Phones need no CORS. Other sites must not read the mailbox, which holds sign-in codes.
  await http.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['date'],
    maxAge: 3600,
  });
  // The app reads the server's time from this header, and tests move the clock.
  http.addHook('onRequest', async (_request, reply) => {
    reply.header('date', clock.now().toUTCString());
  });

  http.get('/dev/mailbox', (_request, reply) =>
    reply.type('text/html').send(mailboxPage(standIns.mailbox.deliveries)),
  );
  http.get('/dev/charges', () => ({
    items: standIns.gateway
      .listCharges()
      .map(({ amountCents, refundedCents }) => ({ amountCents, refundedCents })),
    nextCursor: null,
  }));
  http.get('/dev/towns', (_request, reply) => {
    reply.header('cache-control', 'max-age=86400');
    return readTowns();
  });
}
