import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Scene, type SceneName } from '@/components/illustrations/Scene';
import { colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Column } from './Column';
import { Row } from './Row';

const THUMBNAIL_SIZE = 64;

interface IllustratedCardProps {
  scene: SceneName;
  label: string;
  title: string;
  body: string;
  /** Buttons below the text. */
  children?: ReactNode;
}

/** A notice with a small picture, for a screen that already has a hero card. */
export function IllustratedCard({ scene, label, title, body, children }: IllustratedCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Row>
        <View style={styles.thumbnail}>
          <View style={styles.scene}>
            <Scene name={scene} />
          </View>
        </View>
        <Column gap="xs" isFlexible>
          <AppText variant="label" color={colors.primary}>
            {label}
          </AppText>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
        </Column>
      </Row>
      <AppText color={colors.textOnHero}>{body}</AppText>
      {children && (
        <Row gap="lg" isWrapping>
          {children}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  thumbnail: { width: 84, height: THUMBNAIL_SIZE, borderRadius: radii.control, overflow: 'hidden' },
  // Every scene has its subject in its right half.
  scene: { position: 'absolute', right: -4, height: THUMBNAIL_SIZE, aspectRatio: 350 / 130 },
});
