import { ChecklistSync } from '../../features/checklist/ChecklistSync';
import { ChecklistScreen } from '../../screens/checklist/ChecklistScreen';
import type { Area } from '../area';

export const checklist: Area = {
  screens: {
    Checklist: { component: ChecklistScreen, access: 'private', path: 'bookings/:bookingId/checklist' },
  },
  whileSignedIn: [ChecklistSync],
};
