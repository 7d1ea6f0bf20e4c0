import { defineRoutes } from '../core/route';
import { idParams } from '../core/wire';
import { checklist, checklistChanges } from './checklist';

export const checklistRoutes = defineRoutes({
  readChecklist: {
    method: 'GET',
    path: '/bookings/:id/checklist',
    summary: "The family's checklist for a confirmed or completed booking",
    access: 'party',
    params: idParams,
    response: checklist,
  },
  updateChecklist: {
    method: 'PATCH',
    path: '/bookings/:id/checklist',
    summary: "Add or remove the family's own items, then apply ticks. Safe to repeat",
    access: 'party',
    params: idParams,
    body: checklistChanges,
    response: checklist,
  },
});
