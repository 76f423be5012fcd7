import type { ReactElement } from 'react';

import { AlarmClockIcon, BellOffIcon, BellRingIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Toggle } from '@/components/ui/Toggle';
import { colors } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { sendTestNotification, setRemindersPaused } from '@/services/reminders/editReminders';

interface ReminderOptionsProps {
  isPaused: boolean;
}

export function ReminderOptions({ isPaused }: ReminderOptionsProps): ReactElement {
  const { openExactAlarmSettings } = useServices().systemSettings;
  const { mutate: setPaused } = useServiceMutation(setRemindersPaused);
  const { mutate: sendTest } = useServiceMutation(sendTestNotification);
  const { mutate: openAlarmSettings } = useServiceMutation(async () => openExactAlarmSettings?.());
  const color = colors.textSecondary;

  return (
    <Section title="Options">
      <ListCard>
        <ListRow
          icon={BellOffIcon}
          color={color}
          title="Pause all reminders"
          trailing={<Toggle label="Pause all reminders" isOn={isPaused} onChange={setPaused} />}
        />
        <ListRow
          icon={BellRingIcon}
          color={color}
          title="Send a test"
          caption="See that notifications arrive"
          onPress={() => sendTest()}
        />
        {openExactAlarmSettings && (
          <ListRow
            icon={AlarmClockIcon}
            color={color}
            title="Exact timing"
            caption="Allow Evenday under Alarms and reminders, or Android may deliver them late"
            onPress={() => openAlarmSettings()}
          />
        )}
      </ListCard>
    </Section>
  );
}
