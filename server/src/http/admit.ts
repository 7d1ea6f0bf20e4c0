import type { Access } from '@eight-bells/contract/core/route';
import type { FastifyRequest } from 'fastify';
import { findViewer } from '../accounts/sessions';
import { findOperatorSession } from '../console/operatorSessions';
import type { Caller } from '../core/area';
import type { Context } from '../core/context';
import { refuse } from '../core/refusal';

export const bearerToken = (request: FastifyRequest): string | undefined =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** Applies a route's access rule. Whose record it is, is for the handler's own query to check. */
export async function admit(ctx: Context, access: Access, token: string | undefined): Promise<Caller> {
  if (token === undefined) return access === 'public' ? { viewer: null } : refuse('signed_out');
  if (access === 'operator') return (await findOperatorSession(ctx, token)) ?? refuse('signed_out');

  const viewer = (await findViewer(ctx, token)) ?? refuse('signed_out');
  if (access === 'captain' && !viewer.isCaptain) refuse('captains_only');
  return { viewer };
}
