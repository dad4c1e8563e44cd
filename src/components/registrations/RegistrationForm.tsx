import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { ErrorBanner } from '@/components/app/ErrorBanner';
import { OfflineBanner } from '@/components/app/OfflineBanner';
import { PaymentsUnavailableBanner } from '@/components/payments/PaymentsUnavailableBanner';
import { NameFields } from '@/components/registrations/NameFields';
import { OfferingFields } from '@/components/registrations/OfferingFields';
import { RegistrationPaymentSheet } from '@/components/registrations/RegistrationPaymentSheet';
import { Banner, Button, Card, Checkbox, FormTextField, Screen, Text } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useArePaymentsAvailable } from '@/hooks/usePayment';
import { useRegistrationCheckout } from '@/hooks/useRegistrationCheckout';
import {
  createRegistrationSchema,
  isConsentRequired,
  MAX_INTENTION_LENGTH,
  type RegistrationValues,
} from '@/schemas/registration';
import type { Offering, ServiceType } from '@/services/offerings';
import { useIsSignedIn } from '@/stores/sessionStore';
import { formatMoney } from '@/utils/money';
import { isOfferingOpen, SERVICES } from '@/utils/offerings';
import { formatWakalahStatement } from '@/utils/registrations';

interface RegistrationFormProps {
  type: ServiceType;
  /** The active offerings of `type`. */
  offerings: Offering[];
}

const CONSENT_LABEL = 'I agree that the meat is distributed in Bandung, Indonesia.';

export function RegistrationForm({ type, offerings }: RegistrationFormProps): ReactElement {
  const service = SERVICES[type];
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const arePaymentsAvailable = useArePaymentsAvailable();
  const { control, handleSubmit, formState } = useForm<RegistrationValues>({
    resolver: zodResolver(createRegistrationSchema(type)),
    defaultValues: {
      offeringId: (offerings.find(isOfferingOpen) ?? offerings[0])?.id,
      shares: 1,
      onBehalfOf: [''],
      intentionNote: '',
      consentBandung: false,
    },
  });
  const [offeringId, shares, names, intentionNote] = useWatch({
    control,
    name: ['offeringId', 'shares', 'onBehalfOf', 'intentionNote'],
  });
  // Comparing animals and totals is browsing; only typed text is worth a question.
  const hasTypedText = [...names, intentionNote].some((text) => text.trim());
  const { discardDialog, allowRemoval } = useDiscardGuard(hasTypedText);
  const checkout = useRegistrationCheckout((registrationId) => {
    allowRemoval();
    router.replace(`/registrations/${registrationId}`);
  });

  const offering = offerings.find(({ id }) => id === offeringId);
  const isClosed = offering !== undefined && !isOfferingOpen(offering);
  const totalCents = (offering?.priceCents ?? 0) * shares;

  function continueToPayment(values: RegistrationValues): void {
    if (isSignedIn) checkout.openSheet({ ...values, expectedTotalCents: totalCents });
    else router.navigate('/sign-in');
  }

  function renderFooterNotice(): ReactElement {
    if (isClosed) return <Banner tone="warning" icon="lock-closed" title="Registration closed" />;
    if (!isOnline) {
      return <OfflineBanner message="Connect to register." />;
    }
    if (!arePaymentsAvailable) return <PaymentsUnavailableBanner />;
    // The invalid field may be scrolled out of view.
    if (Object.keys(formState.errors).length > 0) {
      return <Banner tone="danger" message="Please correct the form to continue." />;
    }
    const { refusal } = checkout;
    return <ErrorBanner error={refusal?.offeringId === offeringId && refusal.error} />;
  }

  return (
    <Screen
      title={service.name}
      footer={
        <>
          {renderFooterNotice()}
          <Button
            label={isSignedIn ? 'Continue to payment' : 'Sign in to continue'}
            trailingText={offering && formatMoney(totalCents)}
            disabled={!offering || isClosed || !isOnline || !arePaymentsAvailable}
            onPress={() => void handleSubmit(continueToPayment)()}
          />
        </>
      }
    >
      <OfferingFields
        control={control}
        type={type}
        offerings={offerings}
        selectedOffering={offering}
      />
      <NameFields control={control} placeholder={service.nameHint} />
      <Controller
        control={control}
        name="consentBandung"
        render={({ field, fieldState }) => (
          <Checkbox
            label={isConsentRequired(type) ? CONSENT_LABEL : `${CONSENT_LABEL} (Optional)`}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Card>
        <Text variant="subheading">Akad wakalah</Text>
        <Text variant="caption">{formatWakalahStatement(type)}</Text>
      </Card>
      <FormTextField
        control={control}
        name="intentionNote"
        label="Intention (optional)"
        hint="Your niat or a short note. We pass it to the farm with the names."
        multiline
        maxLength={MAX_INTENTION_LENGTH}
      />

      {offering && checkout.openRequest && (
        <RegistrationPaymentSheet
          registration={{
            ...checkout.openRequest,
            serviceType: type,
            animal: offering.animal,
            totalCents: checkout.openRequest.expectedTotalCents,
          }}
          payment={checkout.payment}
          onClose={checkout.closeSheet}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
