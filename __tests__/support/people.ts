import type { User } from '@eight-bells/contract/accounts/user';

export const FAMILY: User = {
  id: '00000000-0000-4000-8000-0000000000f1',
  name: 'Ruth Alder',
  email: 'ruth@example.com',
  emailProved: true,
  hasPassword: true,
  phone: null,
  phoneProved: false,
  roles: ['family'],
  activeMode: 'family',
  emailAlerts: true,
  textAlerts: false,
  createdAt: '2026-01-05T17:00:00+00:00',
};

export const CAPTAIN: User = {
  ...FAMILY,
  id: '00000000-0000-4000-8000-0000000000c1',
  name: 'Tomas Reyes',
  email: 'tomas@example.com',
  phone: '+16195550123',
  phoneProved: true,
  roles: ['family', 'captain'],
  activeMode: 'captain',
};

export const sessionOf = (user: User) => ({ user, token: `token-of-${user.id}` });
