import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { TimerIcon } from '@/components/ui/icons';
import { useNow } from '@/hooks/useNow';
import { formatCountdown } from '@/utils/dateFormat';
import { triggerHaptic } from '@/utils/haptics';
import { MS_PER_SECOND } from '@/utils/localTime';

interface HoldTimerProps {
  durationSeconds: number;
}

export function HoldTimer({ durationSeconds }: HoldTimerProps): ReactElement {
  const nowMs = useNow(250).getTime();
  const [deadlineMs, setDeadlineMs] = useState<number | null>(null);
  const hasElapsed = deadlineMs !== null && nowMs >= deadlineMs;

  useEffect(() => {
    if (hasElapsed) triggerHaptic('success');
  }, [hasElapsed]);

  if (deadlineMs === null || hasElapsed) {
    return (
      <Button
        isCompact
        variant="secondary"
        icon={TimerIcon}
        label="Time it for me"
        onPress={() => setDeadlineMs(nowMs + durationSeconds * MS_PER_SECOND)}
      />
    );
  }
  const countdown = formatCountdown(Math.ceil((deadlineMs - nowMs) / MS_PER_SECOND));
  return (
    <Button
      isCompact
      variant="light"
      icon={TimerIcon}
      label={`${countdown} · Stop`}
      onPress={() => setDeadlineMs(null)}
    />
  );
}
