import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { CountdownRing } from '@/components/ui/CountdownRing';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconButton } from '@/components/ui/IconButton';
import { PauseIcon, PlayIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { colors, spacing } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useNow } from '@/hooks/useNow';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { finishWalk, saveWalk, type WalkOverview } from '@/services/today/walk';
import { triggerHaptic } from '@/utils/haptics';
import { MS_PER_SECOND } from '@/utils/localTime';
import { navigateBack } from '@/utils/navigation';
import { getElapsedMs, isStopwatchRunning, toggleStopwatch } from '@/utils/stopwatch';

export function WalkTimer({ walk, title, detail, durationMinutes }: WalkOverview): ReactElement {
  const nowMs = useNow(250).getTime();
  const isShortWindow = useIsShortWindow();
  const { mutate: updateWalk } = useServiceMutation(saveWalk);
  const finishMutation = useServiceMutation(finishWalk, { onSuccess: navigateBack });
  const durationSeconds = durationMinutes * 60;
  const remainingSeconds = Math.max(0, durationSeconds - getElapsedMs(walk.stopwatch, nowMs) / MS_PER_SECOND);
  const isRunning = isStopwatchRunning(walk.stopwatch);
  const hasElapsed = remainingSeconds === 0;
  const countdownCaption = isRunning ? 'to go' : 'paused';

  useEffect(() => {
    if (hasElapsed) triggerHaptic('success');
  }, [hasElapsed]);

  return (
    <Screen
      header={<ScreenHeader title="Timer" dismissal="close" />}
      footer={
        <Button
          label={hasElapsed ? 'Mark as done' : 'Finish now'}
          isBusy={finishMutation.isPending}
          onPress={() => finishMutation.mutate(walk)}
        />
      }
    >
      <Column gap="lg" isCentered style={styles.timer}>
        {isShortWindow && (
          <Column gap="xs" isCentered>
            <AppText variant="heading" role="heading" isCentered>
              {title}
            </AppText>
            <AppText isCentered>{detail}</AppText>
          </Column>
        )}
        <CountdownRing
          durationSeconds={durationSeconds}
          remainingSeconds={remainingSeconds}
          isRunning={isRunning && !hasElapsed}
          caption={hasElapsed ? 'that’s your time' : countdownCaption}
          color={colors.movement}
        />
        {!hasElapsed && (
          <>
            <IconButton
              isProminent
              icon={isRunning ? PauseIcon : PlayIcon}
              label={isRunning ? 'Pause' : 'Resume'}
              onPress={() => updateWalk({ ...walk, stopwatch: toggleStopwatch(walk.stopwatch, nowMs) })}
            />
            <AppText variant="caption" isCentered>
              It keeps time with your phone locked.
            </AppText>
          </>
        )}
      </Column>
      {!isShortWindow && <HeroCard scene="walk" label="Your one priority" title={title} body={detail} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  timer: { flexGrow: 1, paddingVertical: spacing.md },
});
