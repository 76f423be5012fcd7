import { useController, type ControllerRenderProps } from 'react-hook-form';

import type { ProfileAnswers } from '@/types/profile';

export type ProfileValidator = (answers: ProfileAnswers) => string | undefined;

interface ProfileField<Name extends keyof ProfileAnswers> {
  value: ControllerRenderProps<ProfileAnswers, Name>['value'];
  setValue: (value: ProfileAnswers[Name]) => void;
  /** Lets the form focus the input when it is invalid. */
  registerInput: ControllerRenderProps['ref'];
  errorMessage: string | undefined;
}

/** Binds one field of the surrounding profile form, in onboarding or in Settings. */
export function useProfileField<Name extends keyof ProfileAnswers>(
  name: Name,
  getError?: ProfileValidator,
): ProfileField<Name> {
  const { field, fieldState } = useController<ProfileAnswers, Name>({
    name,
    rules: { validate: (_value, answers) => getError?.(answers) },
  });
  return {
    value: field.value,
    setValue: field.onChange,
    registerInput: field.ref,
    errorMessage: fieldState.error?.message,
  };
}
