import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

import { surfaceStyles } from './surfaceStyles';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[surfaceStyles.card, styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, gap: spacing.md },
});
