import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { failureText } from '@/constants/text/account';
import { type CloudErrorReason, getErrorReason } from '@/domain/cloudError';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { useServices } from '../store/appContext';

interface AccountFormOptions<Values> {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  messageOverrides?: Partial<Record<CloudErrorReason, string>>;
  /** Receives the values as normalised by `schema`. A rejection becomes `failureMessage`. */
  onSubmit(values: Values): Promise<void>;
}

export function useAccountForm<Values extends FieldValues>({
  schema,
  defaultValues,
  messageOverrides,
  onSubmit,
}: AccountFormOptions<Values>) {
  const { logError } = useServices();
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });

  function showFailure(error: unknown): void {
    const reason = getErrorReason(error);
    if (reason === 'unexpected') logError('Account request failed', error);
    form.setError('root', { message: messageOverrides?.[reason] ?? failureText[reason] });
  }

  const [submitForm, isSubmitting] = useAsyncAction(() =>
    form.handleSubmit((values) => onSubmit(values).catch(showFailure))(),
  );
  return { ...form, submitForm, isSubmitting, failureMessage: form.formState.errors.root?.message };
}
