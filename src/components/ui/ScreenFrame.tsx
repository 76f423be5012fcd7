import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/constants/theme';

import { ScreenBackground } from './ScreenBackground';

export interface ScreenFrameProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  isDim?: boolean;
  children?: ReactNode;
}

/** Returns the padding that keeps the end of scrolling content clear of the tab bar or the home indicator. */
export function useContentBottomPadding(): number {
  const insets = useSafeAreaInsets();
  return (use(BottomTabBarHeightContext) ?? insets.bottom) + spacing.xxl;
}

export function ScreenFrame({ header, footer, isDim, children }: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.screen}>
      <ScreenBackground isDim={isDim} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.column, { paddingTop: insets.top }]}
      >
        {header}
        {children}
        {footer && (
          <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) + spacing.xs }]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  footer: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    gap: spacing.xs,
    paddingHorizontal: sizes.screenPadding,
    paddingTop: spacing.md,
  },
});
