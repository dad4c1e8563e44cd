import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { ErrorBanner } from '@/components/app/ErrorBanner';
import {
  Button,
  FieldError,
  FormTextField,
  ListGroup,
  ListRow,
  Screen,
  SectionHeader,
  showConfirmationToast,
  Text,
  type IconName,
} from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useCreateReport } from '@/hooks/useReports';
import {
  PRODUCT_REPORT_REASONS,
  REPORT_REASON_LABELS,
  reportSchema,
  RESTAURANT_REPORT_REASONS,
} from '@/schemas/report';
import type { Schemas } from '@/services/api/types';

interface ReportFormProps {
  title: string;
  listing: { barcode: string } | { restaurantId: string };
  name: string | undefined;
}

const REASON_ICONS: Record<Schemas['ReportReason'], IconName> = {
  wrong_halal_status: 'shield-outline',
  closed: 'storefront-outline',
  wrong_hours: 'time-outline',
  wrong_location: 'location-outline',
  wrong_ingredients: 'list-outline',
  wrong_name: 'pricetag-outline',
  other: 'chatbubble-outline',
};

export function ReportForm({ title, listing, name }: ReportFormProps): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { message: '' },
  });
  const { field: reasonField } = useController({ control, name: 'reason' });
  const { mutate: sendReport, error, isPending, isSuccess } = useCreateReport();
  const { discardDialog, allowRemoval } = useDiscardGuard(formState.isDirty);
  const reasons = 'barcode' in listing ? PRODUCT_REPORT_REASONS : RESTAURANT_REPORT_REASONS;

  function leaveForm(): void {
    showConfirmationToast('Thank you. Our team will check it.');
    allowRemoval();
    router.back();
  }

  const submitForm = handleSubmit((values) =>
    sendReport({ ...listing, ...values }, { onSuccess: leaveForm })
  );

  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label="Send report"
            loading={formState.isSubmitting || isPending || isSuccess}
            onPress={submitForm}
          />
        </>
      }
    >
      {name ? <Text variant="name">{name}</Text> : null}
      <SectionHeader variant="subheading" title="What is wrong?" />
      <FieldError message={formState.errors.reason?.message} />
      <View role="radiogroup" aria-label="What is wrong?">
        <ListGroup>
          {reasons.map((reason) => (
            <ListRow
              key={reason}
              title={REPORT_REASON_LABELS[reason]}
              icon={REASON_ICONS[reason]}
              selected={reason === reasonField.value}
              onPress={() => reasonField.onChange(reason)}
            />
          ))}
        </ListGroup>
      </View>
      <FormTextField
        control={control}
        name="message"
        label={reasonField.value === 'other' ? 'Details' : 'Details (optional)'}
        placeholder="What did you see, and when?"
        hint="Your report is anonymous, so we can't reply to it."
        multiline
      />
      {discardDialog}
    </Screen>
  );
}
