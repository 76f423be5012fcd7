import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { IllustratedCard } from '@/components/ui/IllustratedCard';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { useServices } from '@/contexts/ServicesContext';
import { createBedtimePresetDraft } from '@/domain/reminders/reminderPresets';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { savePreferences } from '@/services/preferences';
import { saveReminder } from '@/services/reminders/editReminders';
import type { SleepSchedule } from '@/types/profile';
import { formatTime } from '@/utils/dateFormat';

interface BedtimeOfferCardProps {
  sleepSchedule: SleepSchedule;
}

export function BedtimeOfferCard({ sleepSchedule }: BedtimeOfferCardProps): ReactElement {
  const { locale } = useServices();
  // The list shows the new reminder, and the banner when permission was denied.
  const { mutate: addReminder } = useServiceMutation(saveReminder, { onSuccess: () => router.navigate('/reminders') });
  const { mutate: updatePreferences } = useServiceMutation(savePreferences);
  const draft = createBedtimePresetDraft(sleepSchedule);

  return (
    <Section title="Reminders">
      <IllustratedCard
        scene="winddown"
        label="Optional"
        title="A reminder before bed?"
        body={`One quiet nudge at ${formatTime(draft.time, locale)}, which opens a short wind-down.`}
      >
        <Button isCompact variant="secondary" label="Remind me" onPress={() => addReminder(draft)} />
        <TextButton label="No thanks" onPress={() => updatePreferences({ isBedtimeOfferDismissed: true })} />
      </IllustratedCard>
    </Section>
  );
}
