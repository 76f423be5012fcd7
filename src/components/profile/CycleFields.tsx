import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { DateTimeRow } from '@/components/ui/DateTimeRow';
import { CalendarIcon, DropletIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stepper } from '@/components/ui/Stepper';
import { Toggle } from '@/components/ui/Toggle';
import { LIMITS } from '@/constants/limits';
import { colors } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useProfileField } from '@/hooks/useProfileField';
import { toLocalDate } from '@/utils/localDate';

const INITIAL_CYCLE_LENGTH_DAYS = 28;

const PERIOD_START_OPTIONS = [
  { value: true, label: 'Choose a date' },
  { value: false, label: 'Not sure' },
];

const CYCLE_LENGTH_OPTIONS = [
  { value: true, label: 'Fairly regular' },
  { value: false, label: 'It varies' },
];

function LastPeriodField(): ReactElement {
  const { clock } = useServices();
  const { value, setValue } = useProfileField('lastPeriodStart');

  return (
    <Section title="Start of your last period">
      <SegmentedControl
        label="Start of your last period"
        options={PERIOD_START_OPTIONS}
        value={value !== null}
        onChange={(isKnown) => setValue(isKnown ? (value ?? toLocalDate(clock.getNow())) : null)}
      />
      {value !== null && (
        <ListCard>
          <DateTimeRow
            mode="date"
            icon={CalendarIcon}
            color={colors.cycle}
            title="First day"
            value={value}
            onChange={setValue}
          />
        </ListCard>
      )}
    </Section>
  );
}

function CycleLengthField(): ReactElement {
  const { value, setValue } = useProfileField('cycleLengthDays');

  return (
    <Section title="Typical cycle length">
      <SegmentedControl
        label="Typical cycle length"
        options={CYCLE_LENGTH_OPTIONS}
        value={value !== null}
        onChange={(isRegular) => setValue(isRegular ? (value ?? INITIAL_CYCLE_LENGTH_DAYS) : null)}
      />
      {value !== null && (
        <ListCard>
          <ListRow
            title="Days"
            trailing={
              <Stepper label="cycle length" value={value} limit={LIMITS.cycleLengthDays} step={1} onChange={setValue} />
            }
          />
        </ListCard>
      )}
    </Section>
  );
}

export function CycleFields(): ReactElement {
  const cycleEnabled = useProfileField('cycleEnabled');

  return (
    <>
      <ListCard>
        <ListRow
          icon={DropletIcon}
          color={colors.cycle}
          title="Cycle context"
          caption="Adds a period switch to your check-in"
          trailing={<Toggle label="Cycle context" isOn={cycleEnabled.value} onChange={cycleEnabled.setValue} />}
        />
      </ListCard>
      {cycleEnabled.value && <LastPeriodField />}
      {cycleEnabled.value && <CycleLengthField />}
      <AppText variant="caption">Cycle details stay on this phone. Evenday gives no fertility information.</AppText>
    </>
  );
}
