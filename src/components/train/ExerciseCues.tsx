import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { applyOpacity, colors, radii } from '@/constants/theme';
import { getExercise } from '@/domain/training/exerciseFilter';

interface ExerciseCuesProps {
  exerciseId: string;
}

export function ExerciseCues({ exerciseId }: ExerciseCuesProps): ReactElement {
  const { cues } = getExercise(exerciseId);

  return (
    <Column gap="sm">
      {cues.map((cue, index) => (
        <Row key={cue}>
          <View aria-hidden style={styles.cueNumber}>
            <AppText variant="chip" color={colors.strength} maxFontSizeMultiplier={1.2}>
              {index + 1}
            </AppText>
          </View>
          <AppText color={colors.textOnHero}>{cue}</AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  cueNumber: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.strength),
  },
});
