import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactElement } from 'react';

import { ConfirmationDialog } from '@/components/ui';

interface DiscardGuard {
  /** Render it anywhere in the screen. */
  discardDialog: ReactElement;
  /** Call it after a save, just before leaving, while the form still counts as dirty. */
  allowRemoval: () => void;
}

/** Asks before the screen is left with unsaved changes, by button, gesture or Android back. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isRemovalAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isRemovalAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return {
    allowRemoval: () => {
      isRemovalAllowed.current = true;
    },
    discardDialog: (
      <ConfirmationDialog
        visible={blockedAction !== null}
        title="Discard changes?"
        message="What you entered here will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        destructive
        onConfirm={discardChanges}
        onCancel={() => setBlockedAction(null)}
      />
    ),
  };
}
