import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ReminderBanners } from '@/components/reminders/ReminderBanners';
import { ReminderCard } from '@/components/reminders/ReminderCard';
import { describeNextFireTime } from '@/components/reminders/reminderDescriptions';
import { ReminderOptions } from '@/components/reminders/ReminderOptions';
import { ReminderPresetList } from '@/components/reminders/ReminderPresetList';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconButton } from '@/components/ui/IconButton';
import { PlusIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/contexts/ServicesContext';
import { useNow } from '@/hooks/useNow';
import { useReminders, useRemoveReminder } from '@/hooks/useReminders';
import { capitalizeFirstLetter } from '@/utils/text';

const SECTION_KINDS = ['bedtime', 'daily'] as const;

export default function ReminderListScreen(): ReactElement {
  const { locale } = useServices();
  const now = useNow(15_000);
  const overview = useReminders();
  const { mutate: removeReminder } = useRemoveReminder();
  const addButton = (
    <IconButton icon={PlusIcon} label="Add a reminder" onPress={() => router.navigate('/reminders/new')} />
  );
  const header = <ScreenHeader title="Reminders" trailing={addButton} />;

  if (!overview?.profile) return <Screen header={header} />;
  const { profile, reminders, activeReminders } = overview;
  return (
    <Screen header={header}>
      <ReminderBanners overview={overview} />
      {reminders.length === 0 && (
        <HeroCard
          scene="reminders"
          label="Only if you like"
          title="A nudge, in your words"
          body="Pick one below, or tap plus to write your own. Evenday sends nothing else."
        />
      )}
      {SECTION_KINDS.map((kind) => {
        const sectionReminders = reminders.filter((reminder) => reminder.kind === kind);
        const firingReminders = activeReminders.filter((reminder) => reminder.kind === kind);
        if (sectionReminders.length === 0) return null;
        return (
          <Section
            key={kind}
            title={capitalizeFirstLetter(kind)}
            caption={describeNextFireTime(firingReminders, profile, now, locale)}
          >
            {sectionReminders.map((reminder, index) => (
              <ReminderCard
                key={reminder.id}
                reminder={reminder}
                sleepSchedule={profile}
                isHero={kind === 'bedtime' && index === 0}
                onDelete={() => removeReminder(reminder)}
              />
            ))}
          </Section>
        );
      })}
      <ReminderPresetList profile={profile} reminders={reminders} />
      <ReminderOptions isPaused={overview.isPaused} />
    </Screen>
  );
}
