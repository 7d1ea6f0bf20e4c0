import { EVENT_TABLE } from '@eight-bells/contract/core/live';
import { viewerOf } from '../accounts/sessions';
import type { EventHandler } from '../core/area';
import type { Context, Viewer } from '../core/context';
import { convertToRefusal } from '../core/fault';
import { sessionRoom, userRoom } from '../core/live';
import { invalidFields, refuse } from '../core/refusal';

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
  return (typeof token === 'string' && (await viewerOf(ctx, token))) || refuse('signed_out');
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

    // One at a time, so that messages sent without waiting keep their order.
    let turn = Promise.resolve();
    for (const handler of handlers) {
      socket.on(handler.name, (...sent: unknown[]) => {
        turn = turn.then(async () => {
          const reply = await answerEvent(ctx, viewer, handler, sent[0]);
          const acknowledge = sent.at(-1);
          if (typeof acknowledge === 'function') (acknowledge as (reply: unknown) => void)(reply);
        });
      });
    }
  });
}
