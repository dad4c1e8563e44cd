import { useState, type ReactElement } from 'react';

import { ErrorBanner } from '@/components/app/ErrorBanner';
import { DateField } from '@/components/dates/DateField';
import { Button, Sheet, Text } from '@/components/ui';

interface ScheduleSheetProps {
  title: string;
  message: string;
  initialDate?: string | null;
  isSaving: boolean;
  error: Error | null;
  onSubmit: (date: string) => void;
  onClose: () => void;
}

/** Asks for the date of a rite. It opens when mounted. */
export function ScheduleSheet({
  title,
  message,
  initialDate = null,
  isSaving,
  error,
  onSubmit,
  onClose,
}: ScheduleSheetProps): ReactElement {
  const [date, setDate] = useState(initialDate);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function submitDate(): void {
    setIsSubmitted(true);
    if (date) onSubmit(date);
  }

  return (
    <Sheet
      visible
      title={title}
      dismissible={!isSaving}
      onClose={onClose}
      footer={<Button label="Confirm date" loading={isSaving} onPress={submitDate} />}
    >
      <Text tone="secondary">{message}</Text>
      <DateField
        label="Date at the farm"
        value={date}
        error={isSubmitted && !date ? 'Choose the date first' : undefined}
        onChange={setDate}
      />
      <ErrorBanner error={error} />
    </Sheet>
  );
}
