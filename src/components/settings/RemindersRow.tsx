import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BellIcon } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/constants/theme';
import { useReminders } from '@/hooks/useReminders';
import type { ReminderOverview } from '@/services/reminders/reminderOverview';

function describeReminders(overview: ReminderOverview | undefined): string {
  if (!overview || overview.reminders.length === 0) return 'None yet';
  if (overview.permission !== 'granted') return 'Notifications are off';
  return overview.isPaused ? 'Paused' : `${overview.activeReminders.length} switched on`;
}

export function RemindersRow(): ReactElement {
  const overview = useReminders();

  return (
    <ListRow
      icon={BellIcon}
      color={colors.meals}
      title="Reminders"
      caption={describeReminders(overview)}
      onPress={() => router.navigate('/reminders')}
    />
  );
}
