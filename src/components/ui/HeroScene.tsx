import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Scene, type SceneName } from '@/components/illustrations/Scene';
import { colors, spacing } from '@/constants/theme';

import { AppText } from './AppText';

export interface HeroSceneProps {
  scene: SceneName;
  label: string;
}

export const HeroScene = memo(function HeroScene({ scene, label }: HeroSceneProps): ReactElement {
  return (
    <View style={styles.scene}>
      <Scene name={scene} />
      <AppText variant="label" color={colors.text} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  scene: { width: '100%', aspectRatio: 350 / 116 },
  label: { position: 'absolute', top: 18, left: spacing.xl, width: '52%' },
});
