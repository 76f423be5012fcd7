import type { ReactElement } from 'react';

import { PlusIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { colors } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { listReminderPresets } from '@/domain/reminders/reminderPresets';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { saveReminder } from '@/services/reminders/editReminders';
import { showToast } from '@/stores/toastStore';
import type { Profile } from '@/types/profile';
import type { Reminder } from '@/types/reminder';
import { formatTime, formatWeekdays } from '@/utils/dateFormat';

import { DESTINATION_APPEARANCES } from './reminderAppearance';

interface ReminderPresetListProps {
  profile: Profile;
  reminders: readonly Reminder[];
}

export function ReminderPresetList({ profile, reminders }: ReminderPresetListProps): ReactElement | null {
  const { locale } = useServices();
  const { mutate: addReminder } = useServiceMutation(saveReminder, {
    onSuccess: () => showToast({ message: 'Reminder added' }),
  });
  const unusedPresets = listReminderPresets(profile).filter(
    ({ draft }) => !reminders.some(({ id, kind }) => id === draft.id || (kind === 'bedtime' && draft.kind === kind)),
  );

  if (unusedPresets.length === 0) return null;
  return (
    <Section title="Add with one tap">
      <ListCard>
        {unusedPresets.map(({ name, draft }) => (
          <ListRow
            key={draft.id}
            {...DESTINATION_APPEARANCES[draft.destination]}
            title={name}
            caption={`${formatTime(draft.time, locale)} · ${formatWeekdays(draft.weekdays)}`}
            trailing={<PlusIcon size={20} color={colors.primary} />}
            onPress={() => addReminder(draft)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
