import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './Column';
import { ListRow, type ListRowContent } from './ListRow';

interface FeatureListProps {
  features: readonly ListRowContent[];
}

/** Rows of icon, title and caption, without a card around them. */
export function FeatureList({ features }: FeatureListProps): ReactElement {
  return (
    <Column gap="lg">
      {features.map((feature) => (
        <ListRow key={feature.title} {...feature} style={styles.row} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
