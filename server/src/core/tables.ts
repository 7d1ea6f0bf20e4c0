export interface CoreTables {
  idempotencyKeys: {
    userId: string;
    key: string;
    fingerprint: string;
    recordId: string | null;
    createdAt: Date;
  };
  rateLimits: { key: string; points: number; expire: number | null };
}
