import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Column';
import type { LucideIcon } from './icons';
import { IconTile } from './IconTile';

interface ConfirmDialogProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Without it, the dialog only informs. */
  confirmation?: { label: string; onPress: () => void; isBusy?: boolean };
  isDestructive?: boolean;
  cancelLabel: string;
  onCancel: () => void;
}

/** It is visible while mounted. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { icon, title, message, confirmation, isDestructive = true, cancelLabel, onCancel } = props;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => !confirmation?.isBusy && onCancel()}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.content} bounces={false}>
        <View style={styles.dialog}>
          <Column gap="md" isCentered>
            <IconTile icon={icon} color={isDestructive ? colors.danger : colors.primary} />
            <AppText variant="cardTitle" role="heading" isCentered>
              {title}
            </AppText>
            <AppText isCentered>{message}</AppText>
          </Column>
          <Column gap="sm">
            {confirmation && <Button variant={isDestructive ? 'danger' : 'primary'} {...confirmation} />}
            <Button variant="secondary" label={cancelLabel} isDisabled={confirmation?.isBusy} onPress={onCancel} />
          </Column>
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: 56,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: spacing.xl,
    padding: spacing.xxl,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
});
