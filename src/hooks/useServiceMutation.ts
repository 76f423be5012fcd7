import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useId } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { ValidationError } from '@/domain/validation';
import type { Services } from '@/services/interfaces';
import { showToast } from '@/stores/toastStore';

import { refetchAllQueries } from './queryClient';

export type ServiceMutation<Result, Variables> = UseMutationResult<Result, Error, Variables>;

interface ServiceMutationOptions<Result, Variables> {
  /** Runs before the use case, for an optimistic update. */
  onMutate?: (variables: Variables) => void | Promise<void>;
  /** Runs before queries are refetched, also when the component has unmounted. */
  onSuccess?: (result: Result, variables: Variables) => void;
  /** Set when the caller shows the error beside its form, in place of the toast. */
  isErrorInline?: boolean;
  /** Ignores a call to mutate while the previous one is running, as after a double tap. */
  isExclusive?: boolean;
}

export function describeError(error: Error): string {
  return error instanceof ValidationError ? error.message : 'That didn’t work. Please try again.';
}

/** Runs a use case, reports a failure in a toast, and then refetches every query. */
export function useServiceMutation<Result, Variables = void>(
  runUseCase: (services: Services, variables: Variables) => Promise<Result>,
  { onMutate, onSuccess, isErrorInline, isExclusive }: ServiceMutationOptions<Result, Variables> = {},
): ServiceMutation<Result, Variables> {
  const services = useServices();
  const queryClient = useQueryClient();
  const mutationKey = [useId()];
  const mutation = useMutation<Result, Error, Variables>({
    mutationKey,
    mutationFn: (variables) => runUseCase(services, variables),
    onMutate,
    onSuccess,
    onError: (error) => {
      if (!isErrorInline) showToast({ message: describeError(error) });
    },
    onSettled: () => refetchAllQueries(queryClient),
  });
  if (!isExclusive) return mutation;

  return {
    ...mutation,
    // isPending changes only with the next render, which a second tap can precede.
    mutate: (...mutateArguments) => {
      if (queryClient.isMutating({ mutationKey }) === 0) mutation.mutate(...mutateArguments);
    },
  };
}
