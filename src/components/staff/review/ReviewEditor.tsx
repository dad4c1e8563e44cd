import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { CurrentProductCard } from '@/components/staff/products/CurrentProductCard';
import { ProductFields } from '@/components/staff/products/ProductFields';
import { ProductFormErrors } from '@/components/staff/products/ProductFormErrors';
import { Button, ButtonRow, Screen, showConfirmationToast } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useApproveContribution } from '@/hooks/useReviews';
import { useVersionedForm } from '@/hooks/useVersionedForm';
import { productSchema, type ProductFormOutput, type ProductFormValues } from '@/schemas/product';
import type { ContributionReview, ReviewDecision } from '@/services/reviews';
import { getNameSuggestions, getReviewFormSource } from '@/utils/productForm';

import { HintedListCard } from './HintedListCard';
import { HintsNotice } from './HintsNotice';
import { RejectionSheet } from './RejectionSheet';
import { ReviewPhotos } from './ReviewPhotos';

interface ReviewEditorProps {
  title: string;
  review: ContributionReview;
  refetchReview: () => Promise<ContributionReview>;
}

export function ReviewEditor({ title, review, refetchReview }: ReviewEditorProps): ReactElement {
  const { id, barcode, product, machineHints } = review;
  const [isRejecting, setIsRejecting] = useState(false);
  const { mutateAsync: approve } = useApproveContribution(id);
  const { form, submit, isSaving, saveError } = useVersionedForm<
    ProductFormValues,
    ProductFormOutput
  >({
    resolver: zodResolver(productSchema),
    initial: getReviewFormSource(review),
    fetchLatest: async () => getReviewFormSource(await refetchReview()),
    save: (fields, version) => approve({ ...fields, version }, { onSuccess: openNextReview }),
    onSaved: () => showConfirmationToast('Contribution approved'),
  });
  const { discardDialog, allowRemoval } = useDiscardGuard(form.formState.isDirty);

  function openNextReview({ nextContributionId }: ReviewDecision): void {
    allowRemoval();
    if (nextContributionId) router.replace(`/staff/contributions/${nextContributionId}`);
    else router.dismissTo('/staff/contributions');
  }

  function handleRejected(decision: ReviewDecision): void {
    showConfirmationToast('Contribution rejected');
    openNextReview(decision);
  }

  const footer = (
    <>
      <ProductFormErrors control={form.control} saveError={saveError} />
      <ButtonRow>
        <Button
          variant="secondary"
          label="Reject"
          disabled={isSaving}
          onPress={() => setIsRejecting(true)}
        />
        <Button label="Approve" loading={isSaving} onPress={submit} />
      </ButtonRow>
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <CurrentProductCard barcode={barcode} product={product} />
      <ReviewPhotos review={review} />
      <HintsNotice review={review} />
      {machineHints?.ingredientText ? <HintedListCard form={form} hints={machineHints} /> : null}
      <ProductFields
        form={form}
        hints={machineHints}
        nameSuggestions={getNameSuggestions(review)}
      />
      <RejectionSheet
        visible={isRejecting}
        contributionId={id}
        onRejected={handleRejected}
        onClose={() => setIsRejecting(false)}
      />
      {discardDialog}
    </Screen>
  );
}
