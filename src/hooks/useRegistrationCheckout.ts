import { hashKey, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import uuid from 'react-native-uuid';

import { usePayment, type Payment } from '@/hooks/usePayment';
import { getRegistrationKey, useCancelRegistration } from '@/hooks/useRegistrations';
import { OFFERINGS_QUERY_KEY } from '@/hooks/useServiceOfferings';
import { ApiError } from '@/services/api/errors';
import { createRegistration, type RegistrationRequest } from '@/services/registrations';

/** One unchanged form: every attempt to pay for it uses the same key and registration. */
interface Submission {
  request: RegistrationRequest;
  idempotencyKey: string;
  registrationId?: string;
}

/** The offering changed on the server. The form shows this beside the refetched offering. */
interface OfferingRefusal {
  offeringId: string;
  error: ApiError;
}

interface RegistrationCheckout {
  payment: Payment;
  /** The request that the payment sheet is open for. */
  openRequest: RegistrationRequest | undefined;
  refusal: OfferingRefusal | undefined;
  openSheet: (request: RegistrationRequest) => void;
  closeSheet: () => void;
}

const OFFERING_ERROR_CODES = ['price_changed', 'registration_closed', 'offering_not_found'];

/** Registers and pays. `onFinish` is called once the payment has succeeded or is unconfirmed. */
export function useRegistrationCheckout(
  onFinish: (registrationId: string) => void
): RegistrationCheckout {
  const queryClient = useQueryClient();
  const cancellation = useCancelRegistration();
  const [submission, setSubmission] = useState<Submission>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [refusal, setRefusal] = useState<OfferingRefusal>();

  function startSubmission(request: RegistrationRequest): Submission {
    const nextSubmission = { request, idempotencyKey: uuid.v4() };
    setSubmission(nextSubmission);
    return nextSubmission;
  }

  async function sendSubmission({ isRestart }: { isRestart: boolean }): Promise<string> {
    if (!submission) throw new Error('openSheet must be called before payment.pay');
    const current = isRestart ? startSubmission(submission.request) : submission;
    try {
      const { id } = await createRegistration(current.request, current.idempotencyKey);
      setSubmission({ ...current, registrationId: id });
      return id;
    } catch (error) {
      if (error instanceof ApiError && OFFERING_ERROR_CODES.includes(error.code)) {
        await queryClient.invalidateQueries({ queryKey: OFFERINGS_QUERY_KEY });
        setRefusal({ offeringId: current.request.offeringId, error });
        setIsSheetOpen(false);
      }
      throw error;
    }
  }

  const payment = usePayment({
    kind: 'registration',
    purchaseId: submission?.registrationId,
    createPurchase: sendSubmission,
    onPaid: (registration) => {
      queryClient.setQueryData(getRegistrationKey(registration.id), registration);
      onFinish(registration.id);
    },
  });

  function openSheet(request: RegistrationRequest): void {
    if (hashKey([request]) !== hashKey([submission?.request])) {
      // If this fails, the server cancels the superseded unpaid registration at its deadline.
      if (submission?.registrationId) cancellation.mutate(submission.registrationId);
      startSubmission(request);
    }
    setRefusal(undefined);
    payment.clearError();
    setIsSheetOpen(true);
  }

  function closeSheet(): void {
    setIsSheetOpen(false);
    // Editing the form while a payment is unconfirmed could lead to a second payment.
    if (payment.status === 'confirming' && submission?.registrationId) {
      onFinish(submission.registrationId);
    }
  }

  const openRequest = isSheetOpen ? submission?.request : undefined;
  return { payment, openRequest, refusal, openSheet, closeSheet };
}
