import type { Role } from '@eight-bells/contract/core/wire';
import type { Generated, GeneratedAlways } from 'kysely';

export interface AccountsTables {
  users: {
    id: Generated<string>;
    name: string;
    email: string | null;
    emailProved: Generated<boolean>;
    phone: string | null;
    phoneProved: Generated<boolean>;
    passwordHash: string | null;
    isCaptain: Generated<boolean>;
    activeMode: Generated<Role>;
    emailAlerts: Generated<boolean>;
    textAlertsChoice: boolean | null;
    textAlerts: GeneratedAlways<boolean>;
    createdAt: Date;
    deletedAt: Date | null;
  };
  sessions: { id: Generated<string>; tokenHash: string; userId: string; lastUsedAt: Date };
  oneTimeCodes: { slot: string; codeHash: string; tries: number; expiresAt: Date };
}
