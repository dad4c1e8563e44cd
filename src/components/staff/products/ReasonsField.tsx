import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import {
  AddRow,
  Badge,
  BadgeRow,
  IconButton,
  ListGroup,
  ListRow,
  SectionHeader,
} from '@/components/ui';
import type { ProductForm } from '@/hooks/useAutomaticReasons';
import type { FormReason } from '@/schemas/product';

import { ReasonSheet } from './ReasonSheet';

interface ReasonsFieldProps {
  control: ProductForm['control'];
  /** Called with the ingredient of a reason that the user has removed or rewritten. */
  onDismiss: (ingredient: string) => void;
}

export function ReasonsField({ control, onDismiss }: ReasonsFieldProps): ReactElement {
  const { field } = useController({ control, name: 'reasons' });
  const [editing, setEditing] = useState<{ reason: FormReason | null }>();
  const reasons = field.value;

  /** Matches by ingredient, because a check can replace the list while the sheet is open. */
  function replaceReason(previous: FormReason | null, replacement?: FormReason): void {
    const index = reasons.findIndex(({ ingredient }) => ingredient === previous?.ingredient);
    const nextReasons = [...reasons];
    nextReasons.splice(
      index < 0 ? reasons.length : index,
      1,
      ...(replacement ? [replacement] : [])
    );
    if (previous) onDismiss(previous.ingredient);
    field.onChange(nextReasons);
    setEditing(undefined);
  }

  return (
    <>
      <SectionHeader variant="subheading" title="Reasons shown to shoppers" />
      {reasons.length > 0 && (
        <ListGroup>
          {reasons.map((reason, index) => (
            <ListRow
              key={index}
              strong
              title={reason.ingredient}
              subtitle={reason.note}
              onPress={() => setEditing({ reason })}
              trailing={
                <IconButton
                  variant="plain"
                  icon="close"
                  label={`Remove ${reason.ingredient}`}
                  onPress={() => replaceReason(reason)}
                />
              }
            >
              {reason.isAutomatic && (
                <BadgeRow>
                  <Badge label="Automatic" icon="sparkles-outline" />
                </BadgeRow>
              )}
            </ListRow>
          ))}
        </ListGroup>
      )}
      <AddRow label="Add a reason" onPress={() => setEditing({ reason: null })} />
      {editing && (
        <ReasonSheet
          reason={editing.reason}
          onSave={(reason) => replaceReason(editing.reason, reason)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
