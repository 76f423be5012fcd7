import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextButton } from '@/components/ui/TextButton';
import { colors } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import type { MealSuggestion } from '@/services/interfaces/mealClient';
import { saveMeal } from '@/services/meals/mealHistory';
import { showToast } from '@/stores/toastStore';
import { navigateBack } from '@/utils/navigation';

import { MealScreen } from './MealScreen';
import { PhotoFrame } from './PhotoFrame';

interface MealResultProps extends MealSuggestion {
  photoUri: string;
}

function handleSaved(): void {
  showToast({ message: 'Saved to your meal journal' });
  navigateBack();
}

export function MealResult({ suggestion, reason, photoUri }: MealResultProps): ReactElement {
  const [id] = useState(randomUUID);
  const { mutate: saveResult, isPending } = useServiceMutation(saveMeal, { onSuccess: handleSaved });

  useAnnouncement(suggestion);

  return (
    <MealScreen
      footer={
        <>
          <AppText variant="caption" isCentered>
            It can misread a plate, and doesn’t know your allergies.
          </AppText>
          <Button
            label="Save to my journal"
            isBusy={isPending}
            onPress={() => saveResult({ id, suggestion, reason, temporaryPhotoUri: photoUri })}
          />
          <TextButton label="Discard" onPress={navigateBack} />
        </>
      }
    >
      <PhotoFrame photoUri={photoUri} />
      <Card>
        <AppText variant="label" color={colors.meals}>
          One change
        </AppText>
        <AppText variant="cardTitle" role="heading">
          {suggestion}
        </AppText>
        <AppText color={colors.textOnHero}>{reason}</AppText>
      </Card>
    </MealScreen>
  );
}
