import { EVENT_TABLE } from '@eight-bells/contract/core/live';
import { findViewer } from '../accounts/sessions';
import type { EventHandler } from '../core/area';
import type { Context, Viewer } from '../core/context';
import { convertToRefusal } from '../core/fault';
import { sessionRoom, userRoom } from '../core/live';
import { invalidFields, Refusal, refuse } from '../core/refusal';

async function answerEvent(ctx: Context, viewer: Viewer, { name, answer }: EventHandler, sent: unknown) {
  try {
    const { payload, reply } = EVENT_TABLE[name];
    const { data, error } = payload.safeParse(sent);
    if (error) {
      throw invalidFields(
        error.issues.map(({ path, message }) => ({ field: path.join('.'), problem: message })),
      );
    }
    return reply.parse(await answer(ctx, viewer, data as never));
  } catch (error) {
    return convertToRefusal(error, ctx.log, name).reply;
  }
}

async function admitSocket(ctx: Context, token: unknown): Promise<Viewer> {
  return (typeof token === 'string' && (await findViewer(ctx, token))) || refuse('signed_out');
}

/** Bounds the memory that one socket's unprocessed events can hold. */
export const MAX_PENDING_EVENTS = 600;

function getAcknowledgement(args: unknown[]): ((reply: unknown) => void) | undefined {
  const lastArgument = args.at(-1);
  return typeof lastArgument === 'function' ? (lastArgument as (reply: unknown) => void) : undefined;
}

export function mountEvents(ctx: Context, handlers: readonly EventHandler[]): void {
  ctx.io.use((socket, next) => {
    admitSocket(ctx, socket.handshake.auth.token).then(
      (viewer) => {
        socket.data.viewer = viewer;
        next();
      },
      (error: unknown) => next(new Error(convertToRefusal(error, ctx.log, 'connect').code)),
    );
  });

  ctx.io.on('connection', (socket) => {
    const { viewer } = socket.data;
    void socket.join([userRoom(viewer.userId), sessionRoom(viewer.sessionId)]);

    // Events are processed serially, so that messages sent without awaiting acknowledgement keep their order.
    let queue = Promise.resolve();
    let pendingCount = 0;
    for (const handler of handlers) {
      socket.on(handler.name, (...args: unknown[]) => {
        const acknowledge = getAcknowledgement(args);
        if (pendingCount >= MAX_PENDING_EVENTS) {
          acknowledge?.(new Refusal('rate_limited', { limit: 1 }).reply);
          return;
        }
        pendingCount += 1;
        queue = queue.then(async () => {
          const reply = await answerEvent(ctx, viewer, handler, args[0]);
          pendingCount -= 1;
          acknowledge?.(reply);
        });
      });
    }
  });
}
