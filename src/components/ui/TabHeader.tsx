import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Row } from './Row';

interface TabHeaderProps {
  caption: string;
  title: string;
  trailing?: ReactNode;
}

export function TabHeader({ caption, title, trailing }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText variant="caption">{caption}</AppText>
      <Row gap="xs" isSpread isWrapping style={styles.titleRow}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {trailing}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg },
  titleRow: { minHeight: sizes.touchTarget, alignContent: 'center' },
});
