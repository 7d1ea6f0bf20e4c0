import type { Route } from '@eight-bells/contract/core/route';
import { type ErrorCode, ERRORS } from '@eight-bells/contract/errors';
import axios, { AxiosError, CanceledError, type InternalAxiosRequestConfig } from 'axios';
import { Platform } from 'react-native';
import { network } from './fakeNetwork';

// React Native's Android networking module does not flag OkHttp's call timeout as a timeout.
const TIMEOUT_ERROR_CODE = Platform.OS === 'android' ? AxiosError.ERR_NETWORK : AxiosError.ETIMEDOUT;

/** A route, and its reply or a function from the call to its reply. */
export type Replies = [Route, unknown][];

export class RawReply {
  constructor(
    readonly status: number,
    readonly text: string,
  ) {}
}

export function refusal(code: ErrorCode, details: { limit?: string; fields?: Record<string, string> } = {}) {
  const [status, message] = ERRORS[code];
  return new RawReply(status, JSON.stringify({ error: { code, message, ...details } }));
}

export const NO_ANSWER = () => new Promise(() => {});

export const page = <Item>(items: Item[], nextCursor: string | null = null) => ({ items, nextCursor });

function callFor(route: Route, { method, url = '', params, data, headers }: InternalAxiosRequestConfig) {
  const match = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(url);
  if (!match || method?.toUpperCase() !== route.method) return undefined;
  const body = typeof data === 'string' ? JSON.parse(data) : data;
  return { params: { ...match.groups }, query: params ?? {}, body, headers: headers.toJSON() };
}

function toRaw(route: Route | undefined, reply: unknown): RawReply {
  if (reply instanceof RawReply) return reply;
  if (reply === undefined) return new RawReply(204, '');
  return new RawReply(200, route?.produces ? String(reply) : JSON.stringify(reply));
}

/** Answers in place of the network, behind the app's own axios client. */
export function fakeServer(initialReplies: Replies) {
  const replies = new Map(initialReplies);
  const requests: InternalAxiosRequestConfig[] = [];
  const server = {
    /** How far the server's clock runs ahead of the device's. */
    clockAheadMs: 0,
    reply: (route: Route, reply: unknown) => void replies.set(route, reply),
    callsTo: (route: Route) => requests.flatMap((request) => callFor(route, request) ?? []),
  };

  async function respond(config: InternalAxiosRequestConfig) {
    requests.push(config);
    // As on the server, a fixed segment wins over a parameter.
    const [route] = [...replies.keys()]
      .filter((each) => callFor(each, config))
      .sort((a, b) => a.path.split(':').length - b.path.split(':').length);
    const reply = route ? replies.get(route) : refusal('not_found');
    const { status, text } = toRaw(
      route,
      await (typeof reply === 'function' ? reply(callFor(route, config)) : reply),
    );
    const headers = { date: new Date(Date.now() + server.clockAheadMs).toUTCString() };
    return { status, statusText: '', data: text, headers, config };
  }

  axios.defaults.adapter = (config) =>
    new Promise((resolve, reject) => {
      if (network.reach !== 'online') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
      setTimeout(() => reject(new AxiosError('Timeout exceeded', TIMEOUT_ERROR_CODE)), config.timeout);
      config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
      respond(config).then(resolve, reject);
    });

  return server;
}
