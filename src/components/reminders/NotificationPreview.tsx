import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { SunriseIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { colors } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { buildNotificationContent } from '@/domain/reminders/notificationContent';
import type { ReminderDraft } from '@/types/reminder';
import { formatTime } from '@/utils/dateFormat';

interface NotificationPreviewProps {
  draft: ReminderDraft;
}

export function NotificationPreview({ draft }: NotificationPreviewProps): ReactElement {
  const { locale } = useServices();
  const { title, body } = buildNotificationContent(draft);

  return (
    <Section title="Preview" caption="Shows on your lock screen">
      <ListCard>
        <ListRow
          icon={SunriseIcon}
          color={colors.meals}
          title={title}
          caption={body}
          trailing={<AppText variant="caption">{formatTime(draft.time, locale)}</AppText>}
        />
      </ListCard>
    </Section>
  );
}
