import { shiftDay } from '@eight-bells/contract/core/time';
import { appendMessage } from '@eight-bells/server/conversations/appendMessage';
import type { Context } from '@eight-bells/server/core/context';
import { endRequestAsUser } from '@eight-bells/server/planning/closeRequest';
import { createRequest } from '@eight-bells/server/planning/createRequest';
import { endOfferAsUser } from '@eight-bells/server/planning/endOffer';
import { expireDueOffers } from '@eight-bells/server/planning/expireOffers';
import { findOpenOffer, type RequestRow } from '@eight-bells/server/planning/rows';
import { saveReply } from '@eight-bells/server/planning/savedReplies';
import { sendOffer } from '@eight-bells/server/planning/sendOffer';
import { readBoatDays } from '@eight-bells/server/planning/tripDays';
import { DEFAULT_OFFER } from '../given/planning';
import { sampleFamily } from './accounts';
import { hoursEarlier } from './earlier';
import { SAVED_REPLIES, type Scenario, SCENARIOS, type ScenarioStep } from './planningScenarios';

const findBoat = (ctx: Context, name: string) =>
  ctx.db.selectFrom('boats').select(['id', 'captainId']).where('name', '=', name).executeTakeFirstOrThrow();

async function runStep(ctx: Context, request: RequestRow, step: ScenarioStep): Promise<unknown> {
  if (step.action === 'expireOffer') return expireDueOffers(ctx, request.familyId);
  if (step.action === 'offer') {
    return sendOffer(ctx, request.captainId, { ...DEFAULT_OFFER, ...step.terms, requestId: request.id });
  }
  const { role, text } = step;
  const userId = request[`${role}Id`];
  if (step.action === 'message') {
    return appendMessage(ctx, { conversationId: request.conversationId, senderId: userId, text });
  }
  if (step.action === 'endRequest') return endRequestAsUser(ctx, request.id, { userId, role }, text);

  const offer = await findOpenOffer(ctx, request.id);
  if (!offer) throw new Error(`Step "endOffer" requires an open offer on request ${request.id}`);
  return endOfferAsUser(ctx, offer.id, { userId, role }, text);
}

async function loadScenario(ctx: Context, scenario: Scenario): Promise<void> {
  const family = await sampleFamily(ctx, scenario.family);
  const boat = await findBoat(ctx, scenario.boatName);
  const { from: tomorrow } = await readBoatDays(ctx, boat.id);
  const request = await createRequest(hoursEarlier(ctx, scenario.hoursAgo), family.id, {
    boatId: boat.id,
    date: shiftDay(tomorrow, scenario.daysAhead - 1),
    serviceType: 'scattering',
    ...scenario.fields,
  });
  for (const step of scenario.steps) await runStep(hoursEarlier(ctx, step.hoursAgo), request, step);
}

export async function loadPlanning(ctx: Context): Promise<void> {
  for (const scenario of SCENARIOS) await loadScenario(ctx, scenario);
  const { captainId } = await findBoat(ctx, 'Evening Star');
  for (const text of SAVED_REPLIES) await saveReply(ctx, captainId, text);
}
