import { useController, useForm } from 'react-hook-form';

import { createReminderDraft } from '@/domain/reminders/reminderPresets';
import type { SleepSchedule } from '@/types/profile';
import type { ReminderDraft, ReminderKind } from '@/types/reminder';

interface ReminderDraftForm {
  draft: ReminderDraft;
  hasChanges: boolean;
  updateDraft: (changes: Partial<ReminderDraft>) => void;
  changeKind: (kind: ReminderKind) => void;
}

export function useReminderDraft(initialDraft: ReminderDraft, sleepSchedule: SleepSchedule): ReminderDraftForm {
  const { control, formState } = useForm({ defaultValues: { draft: initialDraft } });
  const { value: draft, onChange: setDraft } = useController({ control, name: 'draft' }).field;

  function updateDraft(changes: Partial<ReminderDraft>): void {
    setDraft({ ...draft, ...changes });
  }

  /** Takes the new kind's default time and destination, unless the user has changed them. */
  function changeKind(kind: ReminderKind): void {
    const oldDefaults = createReminderDraft(draft.id, draft.kind, sleepSchedule);
    const newDefaults = createReminderDraft(draft.id, kind, sleepSchedule);
    updateDraft({
      kind,
      time: draft.time === oldDefaults.time ? newDefaults.time : draft.time,
      destination: draft.destination === oldDefaults.destination ? newDefaults.destination : draft.destination,
    });
  }

  return { draft, hasChanges: formState.isDirty, updateDraft, changeKind };
}
