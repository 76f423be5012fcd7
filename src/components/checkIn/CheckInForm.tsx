import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { SheetContent } from '@/components/ui/SheetContent';
import { DEFAULT_CHECK_IN } from '@/domain/checkIn';
import { describeError, useServiceMutation } from '@/hooks/useServiceMutation';
import { saveCheckIn } from '@/services/today/saveCheckIn';
import type { TodayOverview } from '@/services/today/todayOverview';
import { closeSheet } from '@/stores/sheetStore';

import { CheckInFields } from './CheckInFields';

interface CheckInFormProps {
  today: TodayOverview;
}

export function CheckInForm({ today }: CheckInFormProps): ReactElement {
  const { control, handleSubmit } = useForm({ defaultValues: today.checkIn ?? DEFAULT_CHECK_IN });
  const { mutate: saveAnswers, error } = useServiceMutation(saveCheckIn, {
    onSuccess: closeSheet,
    isErrorInline: true,
  });
  const submitAnswers = handleSubmit((answers) => saveAnswers({ ...answers, date: today.dayPlan.date }));

  return (
    <SheetContent
      title="How are you today?"
      onClose={closeSheet}
      footer={
        <>
          {error && <ErrorText message={describeError(error)} />}
          <Button label="Update my plan" onPress={submitAnswers} />
        </>
      }
    >
      <CheckInFields control={control} cycleEnabled={today.profile.cycleEnabled} />
    </SheetContent>
  );
}
