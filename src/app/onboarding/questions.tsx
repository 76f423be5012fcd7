import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { ONBOARDING_STEPS } from '@/components/onboarding/onboardingSteps';
import { Button } from '@/components/ui/Button';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextButton } from '@/components/ui/TextButton';
import { useOnboarding } from '@/hooks/useOnboarding';
import { getCyclicElement } from '@/utils/collections';

export default function OnboardingQuestionsScreen(): ReactElement {
  const stepCount = ONBOARDING_STEPS.length;
  const { form, stepIndex, isSaving, submitStep, skipStep, showPreviousStep } = useOnboarding(stepCount);
  const {
    title,
    subtitle,
    Fields,
    submitLabel = 'Continue',
    skippedValues,
  } = getCyclicElement(ONBOARDING_STEPS, stepIndex);

  return (
    <FormProvider {...form}>
      <Screen
        key={stepIndex}
        header={<ScreenHeader progress={{ stepNumber: stepIndex + 1, stepCount }} onDismiss={showPreviousStep} />}
        footer={
          <>
            <Button label={submitLabel} isBusy={isSaving} onPress={submitStep} />
            {skippedValues && <TextButton label="Skip for now" onPress={() => skipStep(skippedValues)} />}
          </>
        }
      >
        <PageTitle title={title} subtitle={subtitle} />
        <Fields />
      </Screen>
    </FormProvider>
  );
}
