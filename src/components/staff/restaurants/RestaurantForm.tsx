import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { StaleEditBanner } from '@/components/staff/StaleEditBanner';
import { Banner, Button, ConfirmationDialog, Screen, showConfirmationToast } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRestaurantForm } from '@/hooks/useRestaurantForm';
import type { RestaurantFormValues } from '@/schemas/restaurant';
import { getErrorMessage } from '@/services/api/errors';
import type { StaffRestaurant } from '@/services/staffRestaurants';
import { SPACING } from '@/theme';

import { AboutSection } from './AboutSection';
import { DuplicateWarning } from './DuplicateWarning';
import { HalalSection } from './HalalSection';
import { HoursSection } from './HoursSection';
import { LocationSection } from './LocationSection';
import { PartnerSection } from './PartnerSection';

interface RestaurantFormProps {
  title: string;
  /** Omit it to create a restaurant. */
  restaurant?: StaffRestaurant;
}

const REQUIRED_FIELD_LABELS: [keyof RestaurantFormValues, string][] = [
  ['name', 'name'],
  ['halalType', 'Halal status'],
  ['certifier', 'certifier'],
  ['position', 'position'],
];

export function RestaurantForm({ title, restaurant }: RestaurantFormProps): ReactElement {
  const { form, submit, isSaving, saveError, hasPhotoFailed, duplicates } = useRestaurantForm(
    restaurant,
    leaveForm
  );
  const { control, formState } = form;
  const { discardDialog, allowRemoval } = useDiscardGuard(formState.isDirty);
  const [isDuplicateDialogOpen, setIsDuplicateDialogOpen] = useState(false);
  const isNewDuplicate = !restaurant && duplicates.length > 0;
  // The form is several screens long, so an invalid field may be out of view.
  const missingLabels = REQUIRED_FIELD_LABELS.flatMap(([name, label]) =>
    formState.errors[name] ? [label] : []
  );

  function leaveForm(id: string): void {
    showConfirmationToast(restaurant ? 'Changes saved' : 'Restaurant added');
    allowRemoval();
    router.dismissTo(`/staff/restaurants/${id}`);
  }

  function renderError(): ReactElement {
    if (missingLabels.length > 0) {
      return <Banner tone="danger" title="Still needed:" message={missingLabels.join(', ')} />;
    }
    if (!hasPhotoFailed) return <StaleEditBanner error={saveError} />;
    return (
      <Banner tone="danger" title="Saved, except the photo." message={getErrorMessage(saveError)} />
    );
  }

  return (
    <Screen
      title={title}
      contentStyle={{ gap: SPACING.xl }}
      footer={
        <>
          {renderError()}
          <Button
            label={restaurant ? 'Save changes' : 'Add restaurant'}
            loading={isSaving || formState.isSubmitting}
            onPress={isNewDuplicate ? () => setIsDuplicateDialogOpen(true) : submit}
          />
        </>
      }
    >
      <AboutSection control={control} photoUrl={restaurant?.photoUrl ?? null} />
      <HalalSection control={control} />
      <LocationSection control={control} />
      <DuplicateWarning duplicates={duplicates} />
      <HoursSection control={control} />
      <PartnerSection control={control} />
      <ConfirmationDialog
        visible={isDuplicateDialogOpen}
        title="Is it already listed?"
        message={`Very near this pin we already have ${duplicates.map(({ name }) => name).join(', ')}.`}
        confirmLabel="Add anyway"
        cancelLabel="Keep editing"
        onConfirm={() => {
          setIsDuplicateDialogOpen(false);
          submit();
        }}
        onCancel={() => setIsDuplicateDialogOpen(false)}
      />
      {discardDialog}
    </Screen>
  );
}
