import { useState, type ReactElement } from 'react';

import { ErrorBanner } from '@/components/app/ErrorBanner';
import { Button, Sheet, Text, TextField } from '@/components/ui';

interface NoteSheetProps {
  title: string;
  message: string;
  label: string;
  /** The caller holds the text, so that it survives closing the sheet. */
  value: string;
  maxLength: number;
  /** The error for an empty text. Without it the text is optional. */
  requiredMessage?: string;
  submitLabel: string;
  destructive?: boolean;
  isSaving: boolean;
  error: Error | null;
  onChange: (text: string) => void;
  onSubmit: () => void;
  onClose: () => void;
}

export const MAX_PROOF_NOTE_LENGTH = 1000;

/** Asks for a text that the registrant will read. It opens when mounted. */
export function NoteSheet({
  title,
  message,
  label,
  value,
  maxLength,
  requiredMessage,
  submitLabel,
  destructive = false,
  isSaving,
  error,
  onChange,
  onSubmit,
  onClose,
}: NoteSheetProps): ReactElement {
  const [isSubmitted, setIsSubmitted] = useState(false);
  const validationError = value.trim() ? undefined : requiredMessage;

  function submitText(): void {
    setIsSubmitted(true);
    if (!validationError) onSubmit();
  }

  return (
    <Sheet
      visible
      title={title}
      dismissible={!isSaving}
      onClose={onClose}
      footer={
        <Button
          variant={destructive ? 'destructive' : 'primary'}
          label={submitLabel}
          loading={isSaving}
          onPress={submitText}
        />
      }
    >
      <Text tone="secondary">{message}</Text>
      <TextField
        label={label}
        multiline
        maxLength={maxLength}
        value={value}
        error={isSubmitted ? validationError : undefined}
        onChangeText={onChange}
      />
      <ErrorBanner error={error} />
    </Sheet>
  );
}
