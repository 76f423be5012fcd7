import type { ReactElement } from 'react';
import { Controller, useController, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { ErrorText } from '@/components/ui/ErrorText';
import { BedIcon, CalendarIcon, DropletIcon, MoonIcon, UtensilsIcon, ZapIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SheetContent } from '@/components/ui/SheetContent';
import { Stepper } from '@/components/ui/Stepper';
import { Toggle } from '@/components/ui/Toggle';
import { LIMITS } from '@/constants/limits';
import { colors } from '@/constants/theme';
import { DEFAULT_CHECK_IN } from '@/domain/checkIn';
import { describeError, useServiceMutation } from '@/hooks/useServiceMutation';
import { saveCheckIn } from '@/services/today/saveCheckIn';
import type { TodayOverview } from '@/services/today/todayOverview';
import { closeSheet } from '@/stores/sheetStore';
import { SCHEDULES } from '@/types/checkIn';
import { capitalizeFirstLetter } from '@/utils/text';

import { FieldLabel } from './FieldLabel';
import { RatingField } from './RatingField';

const RATING_FIELDS = [
  {
    name: 'hunger',
    label: 'Hunger',
    icon: UtensilsIcon,
    color: colors.meals,
    ratingNames: ['Barely hungry', 'Less than usual', 'About usual', 'Hungry', 'Very hungry'],
  },
  {
    name: 'energy',
    label: 'Energy',
    icon: ZapIcon,
    color: colors.movement,
    ratingNames: ['Drained', 'Low', 'About usual', 'Good', 'Full of it'],
  },
  {
    name: 'sleepQuality',
    label: 'Sleep quality',
    icon: MoonIcon,
    color: colors.sleep,
    ratingNames: ['Very poor', 'Restless', 'Fair', 'Good', 'Deep'],
  },
] as const;

const SCHEDULE_OPTIONS = SCHEDULES.map((schedule) => ({ value: schedule, label: capitalizeFirstLetter(schedule) }));

interface CheckInFormProps {
  today: TodayOverview;
}

export function CheckInForm({ today }: CheckInFormProps): ReactElement {
  const { control, handleSubmit } = useForm({ defaultValues: today.checkIn ?? DEFAULT_CHECK_IN });
  const sleepHours = useController({ control, name: 'sleepHours' }).field;
  const schedule = useController({ control, name: 'schedule' }).field;
  const period = useController({ control, name: 'period' }).field;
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
      {RATING_FIELDS.map(({ name, ...ratingProps }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => <RatingField {...ratingProps} value={field.value} onChange={field.onChange} />}
        />
      ))}
      <Row gap="xs" isSpread isWrapping>
        <FieldLabel icon={BedIcon} color={colors.sleep} label="Hours slept" />
        <Stepper
          label="hours slept"
          suffix=" h"
          limit={LIMITS.sleepHours}
          step={0.5}
          value={sleepHours.value}
          onChange={sleepHours.onChange}
        />
      </Row>
      <Column gap="sm">
        <FieldLabel icon={CalendarIcon} color={colors.strength} label="Your day" />
        <SegmentedControl
          label="Your day"
          options={SCHEDULE_OPTIONS}
          value={schedule.value}
          onChange={schedule.onChange}
        />
      </Column>
      {today.profile.cycleEnabled && (
        <Row isSpread isWrapping>
          <FieldLabel icon={DropletIcon} color={colors.cycle} label="On my period" />
          <Toggle label="On my period" isOn={period.value} onChange={period.onChange} />
        </Row>
      )}
    </SheetContent>
  );
}
