import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { ZodError } from 'zod';
import { listenOnFreePort, LOOPBACK } from '../loopback';
import { createFaultQueue, type Fault } from './faults';
import { openLedger } from './ledger';
import { cancelCharge, createCharge, createRefund } from './payments';
import { createAccount, createCustomer, createPayout, fulfillPayout } from './payouts';
import { buildErrorResponse, type GatewayResponse, retrieveEntry } from './protocol';

const API_KEY = 'local-gateway';

const ROUTES = {
  createCharge: [/^POST \/payments$/, createCharge],
  getCharge: [/^GET \/payments\/([\w-]+)/, retrieveEntry],
  cancelCharge: [/^POST \/payments\/([\w-]+)\/cancel$/, cancelCharge],
  createRefund: [/^POST \/refunds$/, createRefund],
  getRefund: [/^GET \/refunds\/([\w-]+)/, retrieveEntry],
  createCustomer: [/^POST \/customers$/, createCustomer],
  createAccount: [/^POST \/payment_methods$/, createAccount],
  createPayout: [/^POST \/payouts\/create$/, createPayout],
  getPayout: [/^GET \/payouts\/([\w-]+)/, retrieveEntry],
  fulfillPayout: [/^POST \/payouts\/([\w-]+)\/fulfill$/, fulfillPayout],
} as const;

export type Operation = keyof typeof ROUTES;

/** Serves the subset of Hyperswitch's API that the server uses. The ledger file is kept in `dataDirectory`. */
export async function startGateway(dataDirectory: string) {
  const ledger = openLedger(join(dataDirectory, 'gateway.jsonl'));
  const { dequeueFault, ...faultControls } = createFaultQueue<Operation>();

  function runHandler(
    operation: Operation,
    requestLine: string,
    rawBody: string,
    fault: Fault,
  ): GatewayResponse {
    const [pattern, handler] = ROUTES[operation];
    try {
      const body: unknown = rawBody && JSON.parse(rawBody);
      return handler({ ledger, id: pattern.exec(requestLine)?.[1] ?? '', body, overrides: fault.overrides });
    } catch (error) {
      if (!(error instanceof ZodError || error instanceof SyntaxError)) throw error;
      // As in Hyperswitch, a parse error quotes the input.
      const message = `Cannot parse ${rawBody}`;
      return { httpStatus: 400, body: { error: { error_type: 'invalid_request', code: 'IR_06', message } } };
    }
  }

  async function handleRequest(request: IncomingMessage): Promise<GatewayResponse | 'disconnect'> {
    const requestLine = `${request.method} ${request.url}`;
    const rawBody = await text(request);
    if (request.headers['api-key'] !== API_KEY)
      return buildErrorResponse(401, 'IR_01', 'Invalid api-key header');
    const operation = (Object.keys(ROUTES) as Operation[]).find((name) => ROUTES[name][0].test(requestLine));
    if (!operation) return buildErrorResponse(404, 'IR_02', 'Unrecognized request URL');

    const fault = dequeueFault(operation);
    await fault.onPhase?.('before');
    if (fault.disconnect === 'before') return 'disconnect';
    const response = fault.rejectWith ?? runHandler(operation, requestLine, rawBody, fault);
    await fault.onPhase?.('after');
    if (fault.disconnect === 'after') return 'disconnect';
    return fault.respondWith ?? response;
  }

  const server = createServer((request, response) => {
    handleRequest(request).then(
      (result) => {
        if (result === 'disconnect') return response.destroy();
        // Without keep-alive, the first request after `stop` always fails with ECONNREFUSED.
        response.writeHead(result.httpStatus, { 'content-type': 'application/json', connection: 'close' });
        return response.end(JSON.stringify(result.body));
      },
      () => response.destroy(),
    );
  });
  const port = await listenOnFreePort(server);

  return {
    account: { url: `http://${LOOPBACK}:${port}`, apiKey: API_KEY },
    ledger,
    ...faultControls,

    /** The successful charges, oldest first. */
    listCharges: () =>
      ledger
        .listEntries('payment')
        .filter(({ status }) => status === 'succeeded')
        .map(({ id, amount }) => ({
          id,
          amountCents: amount,
          refundedCents: ledger.sumRefunds(id, ['succeeded']),
        })),

    /** Changes the status of a payment, refund or payout, as a processor's webhook would. */
    setStatus: (id: string, status: string): void => {
      const entry = ledger.getEntry(id);
      if (!entry) throw new Error(`The gateway ledger has no entry with id ${id}`);
      ledger.saveEntry({ ...entry, status });
    },

    /** Also simulates an outage: closes open connections and refuses new ones until `restart`. */
    stop: async (): Promise<void> => {
      if (!server.listening) return;
      server.close().closeAllConnections();
      await once(server, 'close');
    },
    restart: async (): Promise<void> => {
      if (!server.listening) await once(server.listen(port, LOOPBACK), 'listening');
    },
  };
}
