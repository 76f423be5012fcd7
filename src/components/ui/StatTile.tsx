import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Card } from './Card';

interface StatTileProps {
  value: string;
  caption: string;
}

/** A figure in a card. Put several in a wrapping Row. */
export function StatTile({ value, caption }: StatTileProps): ReactElement {
  return (
    <Card accessible style={styles.tile}>
      <AppText variant="cardTitle">{value}</AppText>
      <AppText variant="caption">{caption}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 120, alignSelf: 'stretch', gap: 0, padding: spacing.lg },
});
