import { useState, type ReactElement } from 'react';

import type { DateTimePickerProps } from '@/adapters/dateTimePicker/dateTimePicker';
import { Button, Sheet } from '@/components/ui';

interface DateTimeSheetProps extends DateTimePickerProps {
  renderInput: (draft: string, onDraftChange: (draft: string) => void) => ReactElement;
}

/** Holds an inline picker's value as a draft until the user confirms it. */
export function DateTimeSheet({
  title,
  initialValue,
  onConfirm,
  onClose,
  renderInput,
}: DateTimeSheetProps): ReactElement {
  const [draft, setDraft] = useState(initialValue);

  function confirmDraft(): void {
    onConfirm(draft);
    onClose();
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={<Button label="Done" disabled={draft === ''} onPress={confirmDraft} />}
    >
      {renderInput(draft, setDraft)}
    </Sheet>
  );
}
