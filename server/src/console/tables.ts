import type { Generated } from 'kysely';

export interface ConsoleTables {
  operators: { id: Generated<string>; email: string; passwordHash: string; createdAt: Date };
  operatorSessions: { tokenHash: string; operatorId: string; expiresAt: Date };
}
