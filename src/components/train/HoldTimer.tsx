import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { TimerIcon } from '@/components/ui/icons';
import { LIMITS } from '@/constants/limits';
import { useNow } from '@/hooks/useNow';
import { formatCountdown } from '@/utils/dateFormat';
import { triggerHaptic } from '@/utils/haptics';
import { MS_PER_SECOND } from '@/utils/localTime';

interface HoldTimerProps {
  durationSeconds: number;
  /** Not called when heldSeconds is below LIMITS.seconds.min. */
  onStopEarly: (heldSeconds: number) => void;
}

export function HoldTimer({ durationSeconds, onStopEarly }: HoldTimerProps): ReactElement {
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
  const remainingSeconds = Math.ceil((deadlineMs - nowMs) / MS_PER_SECOND);

  function handleStop(): void {
    setDeadlineMs(null);
    const heldSeconds = durationSeconds - remainingSeconds;
    if (heldSeconds >= LIMITS.seconds.min) onStopEarly(heldSeconds);
  }
  return (
    <Button
      isCompact
      variant="light"
      icon={TimerIcon}
      label={`${formatCountdown(remainingSeconds)} · Stop`}
      onPress={handleStop}
    />
  );
}
