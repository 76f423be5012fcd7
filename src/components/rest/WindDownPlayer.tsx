import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { BellIcon, BellOffIcon, PauseIcon, PlayIcon, SkipBackIcon, SkipForwardIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextButton } from '@/components/ui/TextButton';
import { colors } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { useWindDownPlayer } from '@/hooks/useWindDownPlayer';
import { loadPreferences, savePreferences } from '@/services/preferences';
import type { WindDown } from '@/types/rest';

import { BreathingCircle } from './BreathingCircle';
import { WIND_DOWN_ICONS } from './restIcons';

interface WindDownPlayerProps {
  windDown: WindDown;
  onFinish: () => void;
}

export function WindDownPlayer({ windDown, onFinish }: WindDownPlayerProps): ReactElement {
  const isToneEnabled = useServiceQuery(['preferences'], loadPreferences)?.isToneEnabled ?? false;
  const { mutate: updatePreferences } = useServiceMutation(savePreferences);
  const { position, isRunning, togglePause, seekToStep } = useWindDownPlayer(windDown, isToneEnabled, onFinish);

  useKeepAwake();
  useAnnouncement(position?.step.text);

  if (!position) return <Screen isDim />;
  const { step, stepIndex, breath } = position;
  return (
    <Screen
      isDim
      header={
        <ScreenHeader
          dismissal="close"
          progress={{ stepNumber: stepIndex + 1, stepCount: windDown.steps.length, color: colors.sleep }}
        />
      }
      footer={
        <Column gap="sm" isCentered>
          <Row gap="xxxl">
            <IconButton
              isRepeatable
              icon={SkipBackIcon}
              label="Previous step"
              onPress={() => seekToStep(stepIndex - 1)}
            />
            <IconButton
              icon={isRunning ? PauseIcon : PlayIcon}
              label={isRunning ? 'Pause' : 'Resume'}
              onPress={togglePause}
            />
            <IconButton
              isRepeatable
              icon={SkipForwardIcon}
              label="Next step"
              onPress={() => seekToStep(stepIndex + 1)}
            />
          </Row>
          <TextButton
            icon={isToneEnabled ? BellIcon : BellOffIcon}
            label={isToneEnabled ? 'Turn the soft tone off' : 'Add a soft tone to each step'}
            onPress={() => updatePreferences({ isToneEnabled: !isToneEnabled })}
          />
        </Column>
      }
    >
      <Column gap="xl" isCentered style={styles.content}>
        <AppText variant="label" role="heading" color={colors.sleep}>
          {windDown.title}
        </AppText>
        <BreathingCircle breath={breath} isRunning={isRunning} icon={WIND_DOWN_ICONS[windDown.id]} />
        <AppText variant="prompt" color={colors.textOnHero} isCentered style={styles.stepText}>
          {step.text}
        </AppText>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  // Four lines, so that the circle keeps its position between steps.
  stepText: { minHeight: 120 },
});
