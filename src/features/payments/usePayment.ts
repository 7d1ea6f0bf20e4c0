import type { Route, RouteInput } from '@eight-bells/contract/core/route';
import { paymentRoutes } from '@eight-bells/contract/payments/routes';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import { refusalCode } from '../../services/callFailure';
import { discardKey, usePendingKey } from '../../store/idempotencyKeys';

const POLL_INTERVAL_MS = 3000;

type PaymentRoute = Route & { idempotent: true; response: z.ZodType<{ id: string }> };

interface PaymentOptions {
  /** Set when paying for an offer. Without it, an earlier attempt is found by its saved idempotency key. */
  offerId?: string;
  /** Called once with the id of the booking or order, also when the success is learned by polling. */
  onPaid: (purchaseId: string) => unknown;
}

/** Submits a card to `route`, and polls the server while the outcome is unknown. */
export function usePayment<R extends PaymentRoute>(route: R, { offerId, onPaid }: PaymentOptions) {
  const idempotencyKey = usePendingKey(route, { params: { id: offerId } });
  const query = offerId ? { offerId } : { idempotencyKey };
  const progress = useRead(paymentRoutes.readProgress, { query }, { keepPrevious: true });
  const write = useWrite(route, { refreshes: ['/payments', '/offers'] });
  const [attemptIdAtSubmit, setAttemptIdAtSubmit] = useState<string>();

  const attempt = write.isPending ? null : (progress.data?.attempt ?? null);
  // Once the server reports the submitted attempt, its status supersedes the error of the request.
  const error = attempt && attempt.id !== attemptIdAtSubmit ? null : write.error;
  const isChecking =
    attempt?.status === 'checking' ||
    attempt?.status === 'overdue' ||
    refusalCode(error) === 'payment_checking' ||
    // An earlier attempt with a different body is open or paid.
    refusalCode(error) === 'idempotency_key_reused';
  const purchaseId = (write.data as { id: string } | undefined)?.id ?? attempt?.purchaseId;

  const { refetch } = progress;
  useEffect(() => {
    if (!isChecking) return;
    const timer = setInterval(() => void refetch({ cancelRefetch: false }), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isChecking, refetch]);

  const handlePaid = useEffectEvent((id: string) => {
    if (idempotencyKey) discardKey(idempotencyKey);
    onPaid(id);
  });
  useEffect(() => {
    if (purchaseId) handlePaid(purchaseId);
  }, [purchaseId]);

  /** Rejects like `mutateAsync`. `PaymentStatus` already shows the error. */
  async function submitPayment(input: RouteInput<R>): Promise<void> {
    setAttemptIdAtSubmit(progress.data?.attempt?.id);
    Keyboard.dismiss();
    await write.mutateAsync(input);
  }

  return {
    progress,
    attempt,
    error,
    acceptsCards: progress.data?.acceptsCards ?? true,
    /** Stays true after a success, until the screen is replaced. */
    isSubmitting: write.isPending || Boolean(purchaseId),
    isChecking,
    submitPayment,
  };
}

export type PaymentState = Omit<ReturnType<typeof usePayment>, 'submitPayment'>;
