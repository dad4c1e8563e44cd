import { useState, type ReactElement } from 'react';

import { ErrorBanner } from '@/components/app/ErrorBanner';
import { MutationDialog } from '@/components/app/MutationDialog';
import { ProofSection } from '@/components/registrations/ProofSection';
import { MAX_PROOF_NOTE_LENGTH, NoteSheet } from '@/components/staff/registrations/NoteSheet';
import { AddRow, Banner, Text } from '@/components/ui';
import {
  useProofUpload,
  useRemoveProofPhoto,
  useSetProofNote,
} from '@/hooks/useStaffRegistrations';
import type { StaffRegistration } from '@/services/staffRegistrations';
import { pluralize } from '@/utils/pluralize';

interface ProofEditorProps {
  registration: StaffRegistration;
}

const MAX_PROOF_PHOTO_COUNT = 10;

function ProofNoteEditor({ registration }: ProofEditorProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState<string>();
  const change = useSetProofNote(registration.id);
  const note = draft ?? registration.proofNote ?? '';

  function closeSheet(): void {
    setIsOpen(false);
    change.reset();
  }

  function handleSaved(): void {
    setDraft(undefined);
    closeSheet();
  }

  return (
    <>
      <AddRow
        icon="create-outline"
        label={registration.proofNote ? 'Edit the note' : 'Add a note'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <NoteSheet
          title="Proof note"
          message="Say what the farm confirmed, and when."
          label="Note for the registrant"
          value={note}
          maxLength={MAX_PROOF_NOTE_LENGTH}
          submitLabel="Save note"
          isSaving={change.isPending}
          error={change.error}
          onChange={setDraft}
          onSubmit={() => change.mutate(note, { onSuccess: handleSaved })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export function ProofEditor({ registration }: ProofEditorProps): ReactElement {
  const { remainingUris, isUploading, error, upload } = useProofUpload(registration.id);
  const [photoIdToRemove, setPhotoIdToRemove] = useState<string>();
  const removal = useRemoveProofPhoto(registration.id);

  function closeRemovalDialog(): void {
    setPhotoIdToRemove(undefined);
    removal.reset();
  }

  return (
    <>
      <ProofSection
        registration={registration}
        maxCount={MAX_PROOF_PHOTO_COUNT}
        onAdd={isUploading ? undefined : upload}
        onRemove={(index) => setPhotoIdToRemove(registration.proofPhotoIds[index])}
      />
      {isUploading && remainingUris.length > 0 && (
        <Banner
          icon="cloud-upload-outline"
          message={`Uploading ${pluralize(remainingUris.length, 'photo')}…`}
        />
      )}
      <ErrorBanner error={error} onRetry={() => upload(remainingUris)} />
      <ProofNoteEditor registration={registration} />
      <Text variant="caption" tone="secondary">
        {registration.state === 'scheduled'
          ? 'The registrant sees the proof once you mark this as performed.'
          : 'The registrant sees changes to the proof straight away.'}
      </Text>
      {photoIdToRemove !== undefined && (
        <MutationDialog
          visible
          title="Remove this photo?"
          message="It will be deleted for good."
          confirmLabel="Remove photo"
          destructive
          mutation={removal}
          onConfirm={() => removal.mutate(photoIdToRemove, { onSuccess: closeRemovalDialog })}
          onCancel={closeRemovalDialog}
        />
      )}
    </>
  );
}
