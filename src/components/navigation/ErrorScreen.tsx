import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { HeroCard } from '@/components/ui/HeroCard';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';

interface ErrorScreenProps {
  title: string;
  message: string;
  /** Shown in small print, for a support request. */
  technicalDetail?: string;
  actionLabel: string;
  onAction: () => void;
}

export function ErrorScreen({
  title,
  message,
  technicalDetail,
  actionLabel,
  onAction,
}: ErrorScreenProps): ReactElement {
  return (
    <Screen>
      <Column gap="lg" style={styles.content}>
        <HeroCard scene="clouds" label="Evenday" title={title} body={message}>
          <Button variant="light" label={actionLabel} onPress={onAction} />
        </HeroCard>
        {technicalDetail !== undefined && (
          <AppText variant="caption" numberOfLines={3} selectable isCentered>
            {technicalDetail}
          </AppText>
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingTop: spacing.xxl },
});
