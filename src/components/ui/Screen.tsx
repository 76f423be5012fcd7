import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { ScreenFrame, useContentBottomPadding, type ScreenFrameProps } from './ScreenFrame';

/** A scrolling screen. Without children it is the loading state, which local queries end within a few frames. */
export function Screen({ children, ...frameProps }: ScreenFrameProps): ReactElement {
  const bottomPadding = useContentBottomPadding();

  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.content, { paddingBottom: frameProps.footer ? spacing.md : bottomPadding }]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: sizes.screenPadding },
});
