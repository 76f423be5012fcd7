import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { ErrorText } from '@/components/ui/ErrorText';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { describeError, useServiceMutation } from '@/hooks/useServiceMutation';
import { updateProfile } from '@/services/profile/updateProfile';
import type { ProfileAnswers } from '@/types/profile';

import type { ProfileSection } from './profileSections';

interface ProfileEditorProps {
  section: ProfileSection;
  savedAnswers: ProfileAnswers;
}

export function ProfileEditor({ section, savedAnswers }: ProfileEditorProps): ReactElement {
  const form = useForm({ defaultValues: savedAnswers });
  const {
    mutate: saveProfile,
    error,
    isPending,
    isSuccess,
  } = useServiceMutation(updateProfile, { isErrorInline: true });
  const submitAnswers = form.handleSubmit((answers) => saveProfile({ answers, isGoalSaved: section.id === 'goal' }));

  return (
    <FormProvider {...form}>
      <Screen
        header={<ScreenHeader />}
        footer={
          <>
            {error && <ErrorText message={describeError(error)} />}
            <Button label="Save" isBusy={isPending} onPress={submitAnswers} />
          </>
        }
      >
        <PageTitle title={section.title} subtitle={section.subtitle} />
        <section.Fields />
      </Screen>
      <DiscardGuard hasChanges={form.formState.isDirty} isFinished={isSuccess} />
    </FormProvider>
  );
}
