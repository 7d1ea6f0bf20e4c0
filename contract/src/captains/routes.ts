import { defineRoutes } from '../core/route';
import { captainProfile, credentials } from './profile';

export const captainRoutes = defineRoutes({
  profile: {
    method: 'GET',
    path: '/captain/profile',
    summary: "The captain's license, insurance and verification",
    access: 'captain',
    response: captainProfile,
  },
  submit: {
    method: 'PUT',
    path: '/captain/profile',
    summary: 'Send a license and insurance for review: to become a captain, to resubmit or to renew',
    access: 'user',
    body: credentials,
    response: captainProfile,
  },
});
