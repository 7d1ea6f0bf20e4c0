import type { ServerEvents } from '@eight-bells/contract/core/live';
import type { Kysely } from 'kysely';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { DefaultEventsMap, Server } from 'socket.io';
import type { FileStore } from '../adapters/folderStore';
import type { Gateway } from '../adapters/gateway';
import type { SmsSender } from '../adapters/kannelSms';
import type { Mailer } from '../adapters/smtpMailer';
import type { Tables } from '../tables';

export interface Clock {
  now: () => Date;
}

export interface Viewer {
  userId: string;
  sessionId: string;
  isCaptain: boolean;
}

export type SocketServer = Server<DefaultEventsMap, ServerEvents, { resync: () => void }, { viewer: Viewer }>;

/** What an entry point hands to the server. */
export interface Services {
  pool: Pool;
  /** Carries socket events between servers. It is separate so that a saturated `pool` drops no event. */
  relayPool: Pool;
  /** Has no timeouts. `startServer` closes it after the migrations. */
  migrationPool: Pool;
  clock: Clock;
  log: Logger;
  mailer: Mailer;
  /** Null when no SMS address is set. */
  sms: SmsSender | null;
  /** Null when GATEWAY_URL is unset. */
  gateway: Gateway | null;
  files: FileStore;
  addresses: {
    /** Where people reach this server, with no slash at the end. */
    server: string;
    /** What the app's own links start with, such as `eightbells://`. */
    app: string;
  };
}

export interface Context extends Services {
  db: Kysely<Tables>;
  io: SocketServer;
  /** Runs `effect` once the transaction commits, or at once outside one. */
  afterCommit: (effect: () => void) => void;
  /** Work that can outlive its request. Shutdown waits for it. */
  backgroundTasks: Set<Promise<void>>;
  /** Set by `applyQuietHours`. */
  hasQuietHours?: boolean;
}

/** Runs `work` in a transaction, or in the caller's if one is open. */
export async function transact<Result>(
  ctx: Context,
  work: (tx: Context) => Promise<Result>,
): Promise<Result> {
  if (ctx.db.isTransaction) return work(ctx);
  const effects: (() => void)[] = [];
  const result = await ctx.db
    .transaction()
    .execute((db) => work({ ...ctx, db, afterCommit: (effect) => effects.push(effect) }));
  for (const effect of effects) effect();
  return result;
}
