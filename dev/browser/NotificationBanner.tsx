import type { ReactElement } from 'react';

import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { BellRingIcon, XIcon } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';

import { dismissDeliveredNotifications, useDeliveredNotification } from './browserReminderScheduler';

export function NotificationBanner(): ReactElement | null {
  const notification = useDeliveredNotification((state) => state.notification);

  function handleTap(): void {
    notification?.onTap();
    void dismissDeliveredNotifications();
  }

  if (!notification) return null;
  return (
    <Row>
      <Column isFlexible>
        <ListRow
          icon={BellRingIcon}
          aria-label={`Notification: ${notification.body}`}
          title={notification.title}
          caption={notification.body}
          onPress={handleTap}
        />
      </Column>
      <IconButton icon={XIcon} label="Dismiss notification" onPress={dismissDeliveredNotifications} />
    </Row>
  );
}
