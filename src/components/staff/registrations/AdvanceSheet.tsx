import { useState, type ReactElement } from 'react';

import { MutationDialog } from '@/components/app/MutationDialog';
import { MAX_PROOF_NOTE_LENGTH, NoteSheet } from '@/components/staff/registrations/NoteSheet';
import { ScheduleSheet } from '@/components/staff/registrations/ScheduleSheet';
import { showConfirmationToast } from '@/components/ui';
import { useAdvanceRegistrations } from '@/hooks/useStaffRegistrations';
import type { AdvanceRequest, StaffRegistration } from '@/services/staffRegistrations';
import { pluralize } from '@/utils/pluralize';
import { hasProof, NEXT_STEPS } from '@/utils/registrations';

interface AdvanceSheetProps {
  /** A snapshot of registrations in one state, so a refetch cannot change the step. Empty closes. */
  registrations: StaffRegistration[];
  onClose: () => void;
}

/** Records the next step of one or many registrations. */
export function AdvanceSheet({ registrations, onClose }: AdvanceSheetProps): ReactElement | null {
  const advance = useAdvanceRegistrations();
  const [proofNote, setProofNote] = useState('');
  const [first] = registrations;
  const step = first && NEXT_STEPS[first.state];
  if (!step) return null;

  const { state } = step;
  const isSingle = registrations.length === 1;
  const subject = isSingle
    ? `registration ${first.number}`
    : pluralize(registrations.length, 'registration');
  const emailNotice = isSingle ? 'We email the registrant.' : 'We email each registrant.';

  function closeSheet(): void {
    advance.reset();
    onClose();
  }

  function submitStep(fields?: Pick<AdvanceRequest, 'scheduledDate' | 'proofNote'>): void {
    advance.mutate(
      { ids: registrations.map(({ id }) => id), state, ...fields },
      {
        onSuccess: () => {
          showConfirmationToast(`Marked ${subject} as ${state}`);
          setProofNote('');
          closeSheet();
        },
      }
    );
  }

  const sheetProps = { isSaving: advance.isPending, error: advance.error, onClose: closeSheet };

  if (state === 'scheduled') {
    return (
      <ScheduleSheet
        {...sheetProps}
        title={`Schedule ${subject}`}
        message={`A scheduled registration can't be cancelled, but its date can be moved. ${emailNotice}`}
        onSubmit={(scheduledDate) => submitStep({ scheduledDate })}
      />
    );
  }

  if (state === 'performed') {
    const isNoteRequired = !registrations.every(hasProof);
    return (
      <NoteSheet
        {...sheetProps}
        title={`Mark ${subject} as performed`}
        message={`Only do this once the farm has confirmed it. It can't be undone. ${emailNotice}`}
        label={isNoteRequired ? 'Proof note' : 'Proof note (optional)'}
        value={proofNote}
        maxLength={MAX_PROOF_NOTE_LENGTH}
        requiredMessage={isNoteRequired ? 'Write a note, or add a proof photo first' : undefined}
        submitLabel="Confirm performed"
        onChange={setProofNote}
        onSubmit={() => submitStep({ proofNote })}
      />
    );
  }

  return (
    <MutationDialog
      visible
      title={`Mark ${subject} as distributed?`}
      message={`Only do this once the meat has been given out. It can't be undone. ${emailNotice}`}
      confirmLabel="Confirm distributed"
      mutation={advance}
      onConfirm={() => submitStep()}
      onCancel={closeSheet}
    />
  );
}
