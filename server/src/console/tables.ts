import type { AuditAction } from '@eight-bells/contract/console/audit';
import type { Generated } from 'kysely';

export interface ConsoleTables {
  operators: { id: Generated<string>; email: string; passwordHash: string; createdAt: Date };
  operatorSessions: { tokenHash: string; operatorId: string; expiresAt: Date };
  auditLog: {
    id: Generated<string>;
    operatorEmail: string;
    action: AuditAction;
    recordId: string | null;
    userId: string | null;
    detail: Generated<string>;
    createdAt: Date;
  };
}
