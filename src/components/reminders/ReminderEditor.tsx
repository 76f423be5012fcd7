import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { ErrorText } from '@/components/ui/ErrorText';
import { IconButton } from '@/components/ui/IconButton';
import { TrashIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { WeekdayPicker } from '@/components/ui/WeekdayPicker';
import { DEFAULT_NOTIFICATION_TEXTS } from '@/domain/reminders/notificationContent';
import { createReminderDraft } from '@/domain/reminders/reminderPresets';
import { getLabelError, getWeekdaysError } from '@/domain/reminders/reminderValidation';
import { useReminderDraft } from '@/hooks/useReminderDraft';
import { useRemoveReminder } from '@/hooks/useReminders';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { saveReminder } from '@/services/reminders/editReminders';
import type { SleepSchedule } from '@/types/profile';
import { REMINDER_KINDS, type Reminder } from '@/types/reminder';
import { capitalizeFirstLetter } from '@/utils/text';

import { DestinationSheet } from './DestinationSheet';
import { NotificationPreview } from './NotificationPreview';
import { DESTINATION_APPEARANCES } from './reminderAppearance';
import { findWeekdayPreset, WEEKDAY_PRESETS } from './reminderDescriptions';
import { ReminderTimeField } from './ReminderTimeField';

const KIND_OPTIONS = REMINDER_KINDS.map((kind) => ({ value: kind, label: capitalizeFirstLetter(kind) }));

interface ReminderEditorProps {
  /** Undefined for a new reminder. */
  reminder: Reminder | undefined;
  sleepSchedule: SleepSchedule;
}

export function ReminderEditor({ reminder, sleepSchedule }: ReminderEditorProps): ReactElement {
  // A new reminder gets its id before the first save, so that saving twice stores it once.
  const [initialDraft] = useState(() => reminder ?? createReminderDraft(randomUUID(), 'daily', sleepSchedule));
  const { draft, hasChanges, updateDraft, changeKind } = useReminderDraft(initialDraft, sleepSchedule);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const saveMutation = useServiceMutation(saveReminder, { onMutate: Keyboard.dismiss });
  const removeMutation = useRemoveReminder();
  const destination = DESTINATION_APPEARANCES[draft.destination];
  const deleteButton = reminder && (
    <IconButton icon={TrashIcon} label="Delete reminder" onPress={() => removeMutation.mutate(reminder)} />
  );

  return (
    <>
      <Screen
        header={
          <ScreenHeader title={reminder ? 'Edit reminder' : 'New reminder'} dismissal="close" trailing={deleteButton} />
        }
        footer={
          <Button label="Save reminder" isBusy={saveMutation.isPending} onPress={() => saveMutation.mutate(draft)} />
        }
      >
        <SegmentedControl label="Kind" options={KIND_OPTIONS} value={draft.kind} onChange={changeKind} />
        <ReminderTimeField draft={draft} sleepSchedule={sleepSchedule} onChange={(time) => updateDraft({ time })} />
        <Section title="Repeat">
          <WeekdayPicker weekdays={draft.weekdays} onChange={(weekdays) => updateDraft({ weekdays })} />
          <SegmentedControl
            isCompact
            label="Repeat"
            options={WEEKDAY_PRESETS[draft.kind]}
            value={findWeekdayPreset(draft)?.value ?? draft.weekdays}
            onChange={(weekdays) => updateDraft({ weekdays })}
          />
          <ErrorText message={getWeekdaysError(draft.weekdays)} />
        </Section>
        <Section title="In your words">
          <TextField
            label="In your words"
            placeholder={DEFAULT_NOTIFICATION_TEXTS[draft.destination]}
            value={draft.label}
            onChangeText={(label) => updateDraft({ label })}
          />
          <ErrorText message={getLabelError(draft.label)} />
        </Section>
        <ListCard>
          <ListRow {...destination} title="Opens" caption={destination.title} onPress={() => setIsSheetOpen(true)} />
        </ListCard>
        <NotificationPreview draft={draft} />
      </Screen>
      <DestinationSheet
        isOpen={isSheetOpen}
        value={draft.destination}
        onChange={(value) => updateDraft({ destination: value })}
        onClose={() => setIsSheetOpen(false)}
      />
      <DiscardGuard hasChanges={hasChanges} isFinished={saveMutation.isSuccess || removeMutation.isSuccess} />
    </>
  );
}
