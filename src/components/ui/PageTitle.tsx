import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Column } from './Column';

interface PageTitleProps {
  title: string;
  subtitle: string;
}

export function PageTitle({ title, subtitle }: PageTitleProps): ReactElement {
  return (
    <Column gap="sm" style={styles.title}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText>{subtitle}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { marginVertical: spacing.sm },
});
