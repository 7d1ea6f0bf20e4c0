import type { Logger } from 'pino';
import { z } from 'zod';
import type { GatewayResult } from '../gateway';

export interface HyperswitchAccount {
  url: string;
  apiKey: string;
  profileId?: string;
}

// Hyperswitch's own timeout for a processor is 30 seconds.
const POST_TIMEOUT_MS = 35_000;
const GET_TIMEOUT_MS = 10_000;
const MAX_DETAIL_LENGTH = 200;

/** These errors occur before a connection exists, so the request was not sent. */
const CONNECT_ERROR_CODES = new Set(['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'UND_ERR_CONNECT_TIMEOUT']);

// `error.message` is omitted on purpose: a parse error quotes the request, card number included.
const responseBody = z.object({
  error: z.object({ code: z.string() }).nullish(),
  status: z.string().nullish(),
  amount: z.number().nullish(),
  amount_received: z.number().nullish(),
  error_code: z.string().nullish(),
  error_message: z.string().nullish(),
  payment_method_id: z.string().nullish(),
});

export type GatewayRecord = z.infer<typeof responseBody>;
export type StatusMap = Record<string, GatewayResult['status']>;

type ClientResponse = { record: GatewayRecord; error?: never } | { record?: never; error: GatewayResult };

function classifyError(httpStatus: number, code: string): GatewayResult {
  if (httpStatus === 404 && code === 'HE_02') return { status: 'notFound', detail: code };
  const isRejection = httpStatus < 500 && httpStatus !== 429 && /^(IR_\d+|HE_03)$/.test(code);
  return { status: isRejection ? 'rejected' : 'unknown', detail: code };
}

export function createClient({ url, apiKey, profileId }: HyperswitchAccount, log: Logger) {
  async function fetchRecord(path: string, body?: object): Promise<ClientResponse> {
    try {
      const response = await fetch(url + path, {
        method: body ? 'POST' : 'GET',
        headers: { 'api-key': apiKey, ...(body && { 'content-type': 'application/json' }) },
        body: JSON.stringify(body),
        redirect: 'error',
        signal: AbortSignal.timeout(body ? POST_TIMEOUT_MS : GET_TIMEOUT_MS),
      });
      const record = responseBody.parse(await response.json());
      // A blocked payment has an `error` with HTTP 200.
      if (record.error) return { error: classifyError(response.status, record.error.code) };
      return response.ok ? { record } : { error: { status: 'unknown', detail: `HTTP ${response.status}` } };
    } catch (error) {
      const { code = '' } = Object((error as Error).cause) as NodeJS.ErrnoException;
      if (CONNECT_ERROR_CODES.has(code)) return { error: { status: 'rejected', detail: code } };
      return { error: { status: 'unknown', detail: 'no response' } };
    }
  }

  async function sendRequest(path: string, body?: object): Promise<ClientResponse> {
    const response = await fetchRecord(path, body);
    if (response.error && response.error.status !== 'notFound') {
      log.warn({ path, detail: response.error.detail }, 'Gateway request failed');
    }
    return response;
  }

  async function postRecord(path: string, body: object): Promise<ClientResponse> {
    const response = await sendRequest(path, body);
    // A 404 from a POST refers to a record that the body names, such as the payment of a refund.
    if (response.error?.status === 'notFound') return { error: { ...response.error, status: 'rejected' } };
    return response;
  }

  async function getRecord(path: string): Promise<ClientResponse> {
    // `force_sync` makes Hyperswitch query the processor first.
    const response = await sendRequest(`${path}?force_sync=true`);
    // A rejected GET carries no information about the record.
    if (response.error?.status === 'rejected') return { error: { ...response.error, status: 'unknown' } };
    return response;
  }

  return { profileId, postRecord, getRecord };
}

export type Client = ReturnType<typeof createClient>;

/** A `record.status` that `statusMap` lacks is `needsReview`, never `failed`. Digit runs in `detail` are masked. */
export function parseRecord(record: GatewayRecord, statusMap: StatusMap): GatewayResult {
  const detail = [record.status, record.error_code, record.error_message].filter(Boolean).join(': ');
  return {
    status: statusMap[record.status ?? ''] ?? 'needsReview',
    detail: detail.replace(/\d[\d -]{2,}\d/g, '#').slice(0, MAX_DETAIL_LENGTH),
  };
}

/** After a failed POST the `retrieved` record decides, because an earlier request with the id may have succeeded. */
export function resolvePostError(postError: GatewayResult, retrieved: GatewayResult): GatewayResult {
  const wasRejectedByGateway = postError.status === 'rejected' && !CONNECT_ERROR_CODES.has(postError.detail);
  return retrieved.status === 'notFound' && wasRejectedByGateway ? postError : retrieved;
}
