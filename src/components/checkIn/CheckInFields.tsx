import { memo, type ReactElement } from 'react';
import { Controller, useController, type Control } from 'react-hook-form';

import { Column } from '@/components/ui/Column';
import { BedIcon, CalendarIcon, DropletIcon, MoonIcon, UtensilsIcon, ZapIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stepper } from '@/components/ui/Stepper';
import { Toggle } from '@/components/ui/Toggle';
import { LIMITS } from '@/constants/limits';
import { colors } from '@/constants/theme';
import { SCHEDULES, type CheckInAnswers } from '@/types/checkIn';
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

interface CheckInFieldsProps {
  control: Control<CheckInAnswers>;
  cycleEnabled: boolean;
}

export const CheckInFields = memo(function CheckInFields({ control, cycleEnabled }: CheckInFieldsProps): ReactElement {
  const sleepHours = useController({ control, name: 'sleepHours' }).field;
  const schedule = useController({ control, name: 'schedule' }).field;
  const period = useController({ control, name: 'period' }).field;

  return (
    <>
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
      {cycleEnabled && (
        <Row isSpread isWrapping>
          <FieldLabel icon={DropletIcon} color={colors.cycle} label="On my period" />
          <Toggle label="On my period" isOn={period.value} onChange={period.onChange} />
        </Row>
      )}
    </>
  );
});
