import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';

import { useUpdateProfile } from '@/hooks/useAccount';
import { displayNameFormSchema, type DisplayNameFormValues } from '@/schemas/account';

interface DisplayNameForm {
  control: Control<DisplayNameFormValues>;
  submit: (onSaved?: () => void) => void;
  isDirty: boolean;
  isSaving: boolean;
  saveError: Error | null;
}

export function useDisplayNameForm(displayName: string): DisplayNameForm {
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName },
  });

  return {
    control,
    submit: (onSaved) =>
      void handleSubmit((values) => updateProfile.mutate(values, { onSuccess: onSaved }))(),
    isDirty: formState.isDirty,
    isSaving: updateProfile.isPending,
    saveError: updateProfile.error,
  };
}
