import { defineRoutes } from '../core/route';
import { pageOf, pageQuery } from '../core/wire';
import { note } from '../input/text';
import { dispute, disputeSubject } from './dispute';

export const disputeRoutes = defineRoutes({
  create: {
    method: 'POST',
    path: '/disputes',
    summary: 'Report a problem with a booking, order or conversation',
    access: 'party',
    idempotent: true,
    body: disputeSubject.extend({ description: note.min(1) }),
    response: dispute,
  },
  list: {
    method: 'GET',
    path: '/disputes',
    summary: 'The reports on one record that concern the caller, newest first',
    access: 'party',
    query: pageQuery.extend(disputeSubject.shape),
    response: pageOf(dispute),
  },
});
