import { z } from 'zod';
import { defineRoutes } from '../core/route';
import { idParams, pageOf, pageQuery } from '../core/wire';
import { note } from '../input/text';
import { boatDays } from './boat';
import { newOffer, offer } from './offer';
import { newRequest, requestFields, requestSummary, tripRequest } from './request';
import { newSavedReply, savedReply } from './savedReply';

const withNote = {
  method: 'POST',
  access: 'party',
  params: idParams,
  body: z.object({ note: note.default('') }),
} as const;

export const planningRoutes = defineRoutes({
  boatDays: {
    method: 'GET',
    path: '/boats/:id/days',
    summary: 'The days on which a listed boat can be requested',
    access: 'public',
    params: idParams,
    response: boatDays,
  },
  createRequest: {
    method: 'POST',
    path: '/requests',
    summary: 'Send a captain a request, which opens a conversation',
    access: 'user',
    body: newRequest,
    response: tripRequest,
    idempotent: true,
  },
  openRequests: {
    method: 'GET',
    path: '/requests',
    summary: "The family's open requests, newest first",
    access: 'user',
    query: pageQuery,
    response: pageOf(requestSummary),
  },
  readRequest: {
    method: 'GET',
    path: '/requests/:id',
    summary: 'A request with its offers',
    access: 'party',
    params: idParams,
    response: tripRequest,
  },
  changeRequest: {
    method: 'PATCH',
    path: '/requests/:id',
    summary: 'Change a request. A new date, group size or service withdraws its open offer',
    access: 'party',
    params: idParams,
    body: requestFields.partial(),
    response: tripRequest,
  },
  withdrawRequest: {
    ...withNote,
    path: '/requests/:id/withdraw',
    summary: 'Withdraw a request, as its family',
    response: tripRequest,
  },
  declineRequest: {
    ...withNote,
    path: '/requests/:id/decline',
    summary: 'Decline a request, as its captain',
    response: tripRequest,
  },
  closeOtherRequests: {
    method: 'POST',
    path: '/requests/:id/close-others',
    summary: "Once this request is booked, close the family's other open requests with a word of thanks",
    access: 'party',
    params: idParams,
    response: z.object({ closedCount: z.int() }),
  },
  sendOffer: {
    method: 'POST',
    path: '/offers',
    summary: "Send an offer, in place of the request's open one if it has one",
    access: 'party',
    body: newOffer,
    response: offer,
    idempotent: true,
  },
  openOffers: {
    method: 'GET',
    path: '/offers',
    summary: 'The open offers made to the family, oldest first',
    access: 'user',
    query: pageQuery,
    response: pageOf(offer),
  },
  readOffer: {
    method: 'GET',
    path: '/offers/:id',
    summary: 'An offer',
    access: 'party',
    params: idParams,
    response: offer,
  },
  declineOffer: {
    ...withNote,
    path: '/offers/:id/decline',
    summary: 'Decline an offer, as its family',
    response: offer,
  },
  withdrawOffer: {
    ...withNote,
    path: '/offers/:id/withdraw',
    summary: 'Withdraw an offer, as its captain',
    response: offer,
  },
  savedReplies: {
    method: 'GET',
    path: '/captain/replies',
    summary: "All of the captain's saved replies, newest first",
    access: 'captain',
    response: pageOf(savedReply),
  },
  saveReply: {
    method: 'POST',
    path: '/captain/replies',
    summary: 'Save a reply. The same words are kept once',
    access: 'captain',
    body: newSavedReply,
    response: savedReply,
  },
  removeReply: {
    method: 'DELETE',
    path: '/captain/replies/:id',
    summary: 'Remove a saved reply',
    access: 'party',
    params: idParams,
  },
});
