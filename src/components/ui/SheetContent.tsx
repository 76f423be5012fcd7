import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { XIcon } from './icons';
import { Row } from './Row';

interface SheetContentProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

export function SheetContent({ title, onClose, footer, children }: SheetContentProps): ReactElement {
  return (
    <>
      <Row isSpread style={styles.header}>
        <AppText variant="cardTitle" role="heading">
          {title}
        </AppText>
        <IconButton icon={XIcon} label="Close" onPress={onClose} />
      </Row>
      <ScrollView keyboardShouldPersistTaps="handled" bounces={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: sizes.screenPadding, paddingBottom: spacing.md },
  content: { gap: spacing.lg, paddingHorizontal: sizes.screenPadding, paddingBottom: spacing.xs },
  footer: { gap: spacing.xs, paddingHorizontal: sizes.screenPadding, paddingTop: spacing.md },
});
