import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { PagedRows } from '@/hooks/usePagedQuery';

import { Column } from './Column';
import { Divider } from './Divider';
import { ScreenFrame, useContentBottomPadding, type ScreenFrameProps } from './ScreenFrame';

interface ListScreenProps<Row> extends ScreenFrameProps, PagedRows<Row> {
  getKey: (row: Row) => string;
  renderRow: (row: Row) => ReactElement;
  emptyState?: ReactElement;
  /** The number of rows that fit below children on the first screen. */
  initialRowCount?: number;
  /** Scrolls above the rows. */
  children?: ReactNode;
}

/** A screen that ends in a virtualised list, drawn as one card with divided rows. */
export function ListScreen<Row>(props: ListScreenProps<Row>): ReactElement {
  const { rows, loadNextPage, getKey, renderRow, emptyState, initialRowCount = 12, children, ...frameProps } = props;
  const bottomPadding = useContentBottomPadding();
  const lastIndex = (rows?.length ?? 0) - 1;

  return (
    <ScreenFrame {...frameProps}>
      <FlatList
        data={rows}
        keyExtractor={getKey}
        renderItem={({ item, index }) => (
          <View style={[styles.row, index === 0 && styles.firstRow, index === lastIndex && styles.lastRow]}>
            {index > 0 && <Divider />}
            {renderRow(item)}
          </View>
        )}
        ListHeaderComponent={
          children ? (
            <Column gap="md" style={styles.header}>
              {children}
            </Column>
          ) : null
        }
        ListEmptyComponent={rows && emptyState}
        initialNumToRender={initialRowCount}
        maxToRenderPerBatch={4}
        windowSize={4}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenPadding },
  header: { marginBottom: spacing.md },
  row: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
