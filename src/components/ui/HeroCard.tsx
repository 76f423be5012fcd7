import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSceneSurfaceColor } from '@/components/illustrations/Scene';
import { colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Column } from './Column';
import { HeroScene, type HeroSceneProps } from './HeroScene';
import { Row } from './Row';

interface HeroCardProps extends HeroSceneProps {
  title: string;
  /** Shares the title's column, beside the accessory. */
  subtitle?: string;
  /** An emphasised first line of the body. */
  lead?: string;
  body?: string;
  /** A control beside the title. */
  accessory?: ReactNode;
  children?: ReactNode;
}

export function HeroCard({
  scene,
  label,
  title,
  subtitle,
  lead,
  body,
  accessory,
  children,
}: HeroCardProps): ReactElement {
  return (
    <View style={[styles.card, { backgroundColor: getSceneSurfaceColor(scene) }]}>
      <HeroScene scene={scene} label={label} />
      <View style={styles.content}>
        <Column gap="sm">
          <Row>
            <Column isFlexible>
              <AppText variant="cardTitle" role="heading">
                {title}
              </AppText>
              {subtitle !== undefined && <AppText color={colors.textOnHero}>{subtitle}</AppText>}
            </Column>
            {accessory}
          </Row>
          {lead !== undefined && <AppText variant="control">{lead}</AppText>}
          {body !== undefined && <AppText color={colors.textOnHero}>{body}</AppText>}
        </Column>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero, borderWidth: 1, borderColor: colors.borderHighlight, overflow: 'hidden' },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
});
