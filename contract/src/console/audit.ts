import { z } from 'zod';
import { instant } from '../core/wire';

const auditAction = z.enum([
  'signIn',
  'signOut',
  'viewDocument',
  'verifyCaptain',
  'rejectCaptain',
  'suspendCaptain',
  'reinstateCaptain',
  'publishGuide',
  'uploadPhoto',
  'createProduct',
  'updateProduct',
  'shipOrder',
  'deliverOrder',
  'refundOrder',
  'refundBooking',
  'cancelBooking',
  'viewConversation',
  'viewConversationPhoto',
  'settleDispute',
  'checkPayment',
  'resolvePayment',
  'retryRefund',
  'confirmRefund',
  'checkPayout',
  'resendPayout',
]);
export type AuditAction = z.infer<typeof auditAction>;

export const auditEntry = z.object({
  id: z.string(),
  operatorEmail: z.string(),
  action: auditAction,
  recordId: z.string().nullable(),
  userName: z.string().nullable().describe('The user whom the action concerns'),
  detail: z.string(),
  createdAt: instant,
});
export type AuditEntry = z.infer<typeof auditEntry>;
