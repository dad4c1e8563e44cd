import { Alert } from 'react-native';

import type { PaymentGateway } from '@/adapters/payments/paymentGateway';
import { resolveApiUrl } from '@/services/api/apiUrl';
import { createPaymentIntent } from '@/services/payments';

const TITLE = 'Test payment';
const OUTCOME_LABELS = { succeed: 'Succeed', decline: 'Decline', timeout: 'Time out' };

/** Resolves to a key of OUTCOME_LABELS, or to '' if the user closed the prompt. */
type OutcomePrompt = () => Promise<string>;

export function promptWithAlert(): Promise<string> {
  return new Promise((resolve) => {
    const buttons = Object.entries(OUTCOME_LABELS).map(([outcome, text]) => ({
      text,
      onPress: () => resolve(outcome),
    }));
    Alert.alert(TITLE, 'No money moves.', buttons);
  });
}

/** For the browser preview, where Alert does nothing. */
export function promptWithDialog(): Promise<string> {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = TITLE;
  dialog.style.cssText = 'border: 1px solid; border-radius: 16px; font: 16px sans-serif';
  const buttons = Object.entries(OUTCOME_LABELS).map(
    ([outcome, label]) => `<button value="${outcome}" style="padding: 12px">${label}</button>`
  );
  dialog.innerHTML = `<form method="dialog" style="display: grid; gap: 8px">
    <p>${TITLE}. No money moves.</p>${buttons.join('')}</form>`;
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}

/** Replaces the provider's page with a prompt. The dev server then sends the signed webhook. */
export function createFakePaymentGateway(promptForOutcome: OutcomePrompt): PaymentGateway {
  return {
    createIntent: createPaymentIntent,
    async confirm({ id }) {
      const outcome = await promptForOutcome();
      if (!outcome) return;
      const response = await fetch(resolveApiUrl(`/dev/payments/${id}/confirm`), {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ outcome }),
      });
      if (!response.ok) throw new Error(`Confirming intent ${id} returned ${response.status}`);
    },
  };
}
