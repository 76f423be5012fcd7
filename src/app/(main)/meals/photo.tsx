import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MealCamera } from '@/components/meals/MealCamera';
import { MealPreview } from '@/components/meals/MealPreview';
import { MealScreen } from '@/components/meals/MealScreen';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { FREE_DAILY_ANALYSIS_COUNT } from '@/domain/access';
import { openPaywall } from '@/hooks/useAccess';
import { useMealPhoto } from '@/hooks/useMealPhoto';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { loadRemainingAnalysisCount } from '@/services/meals/analyzeMeal';
import { navigateBack } from '@/utils/navigation';

export default function MealPhotoScreen(): ReactElement {
  const { actionId } = useLocalSearchParams<{ actionId?: string }>();
  const remainingCount = useServiceQuery(['remainingAnalysisCount'], loadRemainingAnalysisCount);
  const photo = useMealPhoto();

  if (remainingCount === undefined) return <MealScreen />;
  if (photo.photoUri !== undefined) {
    return (
      <MealPreview
        photoUri={photo.photoUri}
        actionId={actionId}
        remainingCount={remainingCount}
        onRetake={photo.discardPhoto}
      />
    );
  }
  if (remainingCount !== 0) return <MealCamera photo={photo} />;

  return (
    <MealScreen footer={<Button variant="secondary" label="That’s fine" onPress={navigateBack} />}>
      <HeroCard
        scene="emptyPlate"
        label="More tomorrow"
        title={`That’s today’s ${FREE_DAILY_ANALYSIS_COUNT} analyses`}
        body="They renew with tomorrow’s plan. Premium has no daily limit."
      >
        <Button variant="light" label="See Premium" onPress={() => openPaywall('unlimitedAnalyses')} />
      </HeroCard>
    </MealScreen>
  );
}
