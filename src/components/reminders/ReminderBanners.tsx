import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { BellOffIcon, CircleAlertIcon } from '@/components/ui/icons';
import { colors } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useUnscheduledReminders } from '@/hooks/useReminders';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { requestReminderPermission } from '@/services/reminders/editReminders';
import type { ReminderOverview } from '@/services/reminders/reminderOverview';
import { formatTime } from '@/utils/dateFormat';
import { joinPhrases } from '@/utils/text';

interface ReminderBannersProps {
  overview: ReminderOverview;
}

/** Says why saved reminders will not arrive, when that is so. */
export function ReminderBanners({ overview }: ReminderBannersProps): ReactElement | null {
  const { systemSettings, locale } = useServices();
  const { mutate: retryScheduling } = useServiceMutation(requestReminderPermission);
  const unscheduledTimes = useUnscheduledReminders(overview).map((reminder) => formatTime(reminder.time, locale));

  if (overview.reminders.length === 0) return null;
  if (overview.permission !== 'granted') {
    return (
      <Banner
        icon={BellOffIcon}
        color={colors.meals}
        title="Notifications are off"
        message="Your reminders are saved, and start as soon as you allow notifications."
      >
        {overview.permission === 'undetermined' && <Button isCompact label="Allow" onPress={retryScheduling} />}
        <Button isCompact variant="secondary" label="Open settings" onPress={systemSettings.openAppSettings} />
      </Banner>
    );
  }
  if (overview.isPaused) {
    return (
      <Banner
        icon={BellOffIcon}
        color={colors.sleep}
        title="Reminders are paused"
        message="Nothing arrives until you switch the pause off."
      />
    );
  }
  if (unscheduledTimes.length === 0) return null;
  return (
    <Banner
      icon={CircleAlertIcon}
      color={colors.danger}
      title="Saved, but not scheduled"
      message={`Your phone didn’t accept the reminder at ${joinPhrases(unscheduledTimes)}.`}
    >
      <Button isCompact variant="secondary" label="Try again" onPress={retryScheduling} />
    </Banner>
  );
}
