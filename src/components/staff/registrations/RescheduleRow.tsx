import { useState, type ReactElement } from 'react';

import { ScheduleSheet } from '@/components/staff/registrations/ScheduleSheet';
import { Button, ListGroup, ListRow, showConfirmationToast } from '@/components/ui';
import { useRescheduleRegistration } from '@/hooks/useStaffRegistrations';
import { formatDate } from '@/utils/dates';

interface RescheduleRowProps {
  registrationId: string;
  scheduledDate: string;
}

export function RescheduleRow({ registrationId, scheduledDate }: RescheduleRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const change = useRescheduleRegistration(registrationId);

  function closeSheet(): void {
    setIsOpen(false);
    change.reset();
  }

  function handleSaved(): void {
    showConfirmationToast('Date saved');
    closeSheet();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          strong
          icon="calendar-outline"
          title={formatDate(scheduledDate)}
          trailing={<Button variant="link" label="Move date" onPress={() => setIsOpen(true)} />}
        />
      </ListGroup>
      {isOpen && (
        <ScheduleSheet
          title="Move the date"
          message="We email the new date to the registrant."
          initialDate={scheduledDate}
          isSaving={change.isPending}
          error={change.error}
          onSubmit={(date) => change.mutate(date, { onSuccess: handleSaved })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
