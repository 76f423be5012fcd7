import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Row } from './Row';
import { TextButton } from './TextButton';

interface SectionProps {
  title: string;
  caption?: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Section({ title, caption, action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Row isSpread style={[styles.header, action && styles.headerWithAction]}>
        <AppText variant="label" role="heading">
          {title}
        </AppText>
        {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
        {action && <TextButton {...action} color={colors.primary} />}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, marginTop: spacing.sm },
  header: { paddingHorizontal: 2 },
  // The action keeps its 44-point target without making the header taller.
  headerWithAction: { marginVertical: -spacing.md },
});
