import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';

import { ApiError } from '@/services/api/errors';

/** A record as form values, with the version that they were read at. */
export interface VersionedValues<Values> {
  values: Values;
  version: number;
}

interface VersionedFormOptions<Values extends FieldValues, Output> {
  resolver: Resolver<Values, unknown, Output>;
  /** Read once: a background refetch must not change the version that the edit is based on. */
  initial: VersionedValues<Values>;
  save: (output: Output, version: number) => Promise<unknown>;
  /** Reads the record from the server after a conflict. */
  fetchLatest: () => Promise<VersionedValues<Values>>;
  onSaved: () => void;
}

export interface VersionedForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  submit: () => void;
  isSaving: boolean;
  /** For StaleEditBanner. */
  saveError: Error | null;
}

export function isStaleEditError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'stale_edit';
}

/**
 * A form for a record that two people can edit at once. After a conflict, the fields that this
 * user changed keep their typing, the others take the latest values, and the user saves again.
 */
export function useVersionedForm<Values extends FieldValues, Output = Values>({
  resolver,
  initial,
  save,
  fetchLatest,
  onSaved,
}: VersionedFormOptions<Values, Output>): VersionedForm<Values, Output> {
  const [base, setBase] = useState(initial);
  const form = useForm({ resolver, defaultValues: initial.values as DefaultValues<Values> });

  async function mergeLatestValues(): Promise<void> {
    const latest = await fetchLatest();
    const typedValues = getChangedValues(base.values, form.getValues());
    form.reset(latest.values);
    form.reset({ ...latest.values, ...typedValues }, { keepDefaultValues: true });
    setBase(latest);
  }

  const mutation = useMutation({
    mutationFn: async (output: Output) => {
      try {
        await save(output, base.version);
      } catch (error) {
        if (isStaleEditError(error)) await mergeLatestValues();
        throw error;
      }
    },
    onSuccess: onSaved,
  });

  return {
    form,
    submit: () => void form.handleSubmit((output) => mutation.mutate(output))(),
    isSaving: mutation.isPending,
    saveError: mutation.error,
  };
}

/** Compares whole fields, because merging a list such as opening hours by index would mix them. */
function getChangedValues<Values extends FieldValues>(base: Values, current: Values): FieldValues {
  return Object.fromEntries(
    Object.entries(current).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(base[name])
    )
  );
}
