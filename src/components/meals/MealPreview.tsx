import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { CameraIcon, CircleAlertIcon, SendIcon, UtensilsIcon } from '@/components/ui/icons';
import { TextButton } from '@/components/ui/TextButton';
import { colors } from '@/constants/theme';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useMealAnalysis } from '@/hooks/useMealAnalysis';
import { formatCount } from '@/utils/text';

import { MealResult } from './MealResult';
import { MealScreen } from './MealScreen';
import { OfflineBanner } from './OfflineBanner';
import { PhotoFrame } from './PhotoFrame';

interface MealPreviewProps {
  photoUri: string;
  actionId: string | undefined;
  /** Null when analyses are unlimited. */
  remainingCount: number | null;
  onRetake: () => void;
}

export function MealPreview({ photoUri, actionId, remainingCount, onRetake }: MealPreviewProps): ReactElement {
  const { reply, isPending, hasFailed, sendPhoto, cancelRequest } = useMealAnalysis(photoUri, actionId);
  const isOffline = useIsOffline();

  if (reply && 'suggestion' in reply) return <MealResult {...reply} photoUri={photoUri} />;

  if (reply) {
    return (
      <MealScreen footer={<Button icon={CameraIcon} label="Use another photo" onPress={onRetake} />}>
        <PhotoFrame photoUri={photoUri} />
        <Banner
          icon={UtensilsIcon}
          color={colors.meals}
          title="We couldn't see a meal—try again"
          message="It helps to fill the frame with the plate, in good light."
        />
      </MealScreen>
    );
  }

  if (isPending) {
    return (
      <MealScreen footer={<Button variant="secondary" label="Cancel" onPress={cancelRequest} />}>
        <PhotoFrame photoUri={photoUri}>
          <Column gap="md" isFlexible isCentered style={styles.scrim}>
            <ActivityIndicator aria-label="Analysing" size="large" color={colors.primary} />
            <AppText variant="heading">Looking at your plate</AppText>
          </Column>
        </PhotoFrame>
      </MealScreen>
    );
  }

  return (
    <MealScreen
      footer={
        <>
          <Button
            icon={SendIcon}
            label={hasFailed ? 'Send again' : 'Send for analysis'}
            note="Only this photo leaves your phone"
            isDisabled={isOffline}
            onPress={sendPhoto}
          />
          <TextButton label="Use another photo" onPress={onRetake} />
        </>
      }
    >
      <OfflineBanner />
      {hasFailed && !isOffline && (
        <Banner
          icon={CircleAlertIcon}
          color={colors.danger}
          title="That didn’t go through"
          message="Nothing was saved. Please try again in a moment."
        />
      )}
      <PhotoFrame photoUri={photoUri} />
      <AppText variant="caption" isCentered>
        The server doesn’t keep it.
        {remainingCount !== null && ` ${formatCount(remainingCount, 'free analysis', 'free analyses')} left today.`}
      </AppText>
    </MealScreen>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
});
