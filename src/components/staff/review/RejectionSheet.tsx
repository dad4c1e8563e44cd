import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ErrorBanner } from '@/components/app/ErrorBanner';
import { Button, Chip, ChipRow, FormTextField, Sheet } from '@/components/ui';
import { useRejectContribution } from '@/hooks/useReviews';
import { rejectionSchema } from '@/schemas/product';
import type { ReviewDecision } from '@/services/reviews';

interface RejectionSheetProps {
  visible: boolean;
  contributionId: string;
  onRejected: (decision: ReviewDecision) => void;
  onClose: () => void;
}

const NOTE_TEMPLATES = {
  Blurred: 'The photos are too blurred to read. Please try again in better light.',
  'No ingredients': 'We need a photo of the whole ingredient list.',
  'Wrong product': "The photos don't show the product that has this barcode.",
  'Nothing new': 'Thank you. We already have these details.',
};

export function RejectionSheet({
  visible,
  contributionId,
  onRejected,
  onClose,
}: RejectionSheetProps): ReactElement {
  const rejection = useRejectContribution(contributionId);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(rejectionSchema),
    defaultValues: { note: '' },
  });
  const submit = handleSubmit(({ note }) => rejection.mutate(note, { onSuccess: onRejected }));

  return (
    <Sheet
      visible={visible}
      title="Reject these photos"
      dismissible={!rejection.isPending}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={rejection.error} />
          <Button
            variant="destructive"
            label="Reject and send note"
            loading={rejection.isPending}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <ChipRow wrap>
        {Object.entries(NOTE_TEMPLATES).map(([label, note]) => (
          <Chip
            key={label}
            label={label}
            onPress={() => setValue('note', note, { shouldValidate: true })}
          />
        ))}
      </ChipRow>
      <FormTextField control={control} name="note" label="Note to the contributor" multiline />
    </Sheet>
  );
}
