import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReminderEditor } from '@/components/reminders/ReminderEditor';
import { Screen } from '@/components/ui/Screen';
import { useReminders } from '@/hooks/useReminders';

/** Any reminderId that is not stored, such as `new`, opens a new reminder. */
export default function ReminderEditorScreen(): ReactElement {
  const { reminderId } = useLocalSearchParams<{ reminderId: string }>();
  const overview = useReminders();

  if (!overview?.profile) return <Screen />;
  return (
    <ReminderEditor
      reminder={overview.reminders.find(({ id }) => id === reminderId)}
      sleepSchedule={overview.profile}
    />
  );
}
