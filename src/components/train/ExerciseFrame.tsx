import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ExerciseIllustration } from '@/components/illustrations/exercise/ExerciseIllustration';
import { colors, radii } from '@/constants/theme';

interface ExerciseFrameProps {
  exerciseId: string;
  isThumbnail?: boolean;
}

export const ExerciseFrame = memo(function ExerciseFrame({
  exerciseId,
  isThumbnail,
}: ExerciseFrameProps): ReactElement {
  return (
    <LinearGradient
      colors={[colors.exerciseTop, colors.exerciseBottom]}
      style={isThumbnail ? styles.thumbnail : styles.frame}
    >
      <ExerciseIllustration key={exerciseId} exerciseId={exerciseId} isAnimated={!isThumbnail} />
    </LinearGradient>
  );
});

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 350 / 220,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.borderHighlight,
    overflow: 'hidden',
  },
  thumbnail: { width: 72, height: 56, borderRadius: radii.tile, overflow: 'hidden' },
});
