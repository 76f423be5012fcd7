import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { navigateBack } from '@/utils/navigation';

import { AppText } from './AppText';
import { Column } from './Column';
import { IconButton } from './IconButton';
import { ChevronLeftIcon, XIcon } from './icons';
import { ProgressBar } from './ProgressBar';
import { Row } from './Row';

interface ScreenHeaderProps {
  title?: string;
  /** Shows a progress bar in place of the title. */
  progress?: { stepNumber: number; stepCount: number; color?: string };
  dismissal?: 'back' | 'close';
  onDismiss?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  progress,
  dismissal = 'back',
  onDismiss = navigateBack,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const isBack = dismissal === 'back';

  return (
    <Row style={styles.header}>
      <IconButton icon={isBack ? ChevronLeftIcon : XIcon} label={isBack ? 'Back' : 'Close'} onPress={onDismiss} />
      <Column isFlexible>
        {progress && (
          <ProgressBar label="Steps" color={progress.color} fraction={progress.stepNumber / progress.stepCount} />
        )}
        {title !== undefined && (
          <AppText variant="heading" role="heading" maxFontSizeMultiplier={1.3} isCentered>
            {title}
          </AppText>
        )}
      </Column>
      <View style={styles.trailing}>
        {progress && <AppText variant="caption">{`${progress.stepNumber} of ${progress.stepCount}`}</AppText>}
        {trailing}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: sizes.screenPadding, paddingVertical: spacing.md },
  trailing: { minWidth: sizes.touchTarget, alignItems: 'flex-end' },
});
