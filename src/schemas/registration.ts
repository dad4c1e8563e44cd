import { z } from 'zod';

import type { ServiceType } from '@/services/offerings';
import { pluralize } from '@/utils/pluralize';

export const MAX_SHARE_COUNT = 7;
export const MAX_BENEFICIARY_NAME_LENGTH = 100;
export const MAX_INTENTION_LENGTH = 500;

const fieldsSchema = z.object({
  offeringId: z.string(),
  shares: z.number(),
  onBehalfOf: z.array(z.string().trim()).overwrite((names) => names.filter(Boolean)),
  intentionNote: z.string().trim(),
  consentBandung: z.boolean(),
});

export type RegistrationValues = z.infer<typeof fieldsSchema>;

export function isConsentRequired(type: ServiceType): boolean {
  return type !== 'nazar';
}

/** Repeats the server's rules and messages, so that the form answers at once. */
export function createRegistrationSchema(type: ServiceType): typeof fieldsSchema {
  return fieldsSchema.superRefine(({ shares, onBehalfOf, consentBandung }, context) => {
    function addIssue(field: keyof RegistrationValues, message: string): void {
      context.addIssue({ code: 'custom', path: [field], message });
    }

    if (onBehalfOf.length === 0) addIssue('onBehalfOf', 'Enter at least 1 name');
    if (onBehalfOf.length > shares) addIssue('onBehalfOf', `At most ${pluralize(shares, 'name')}`);
    if (isConsentRequired(type) && !consentBandung) {
      addIssue('consentBandung', 'Please agree to the distribution in Bandung');
    }
  });
}
