import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { ReviewDetails } from '@/components/reviews/ReviewDetails';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { openPaywall, useAccess } from '@/hooks/useAccess';
import { useProfile } from '@/hooks/useProfile';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { loadWeeklyReview } from '@/services/reviews/loadReviews';

export default function WeeklyReviewScreen(): ReactElement {
  const { weekStart } = useLocalSearchParams<{ weekStart: string }>();
  const review = useServiceQuery(['review', weekStart], (services) => loadWeeklyReview(services, weekStart));
  const access = useAccess();
  const profile = useProfile();

  if (review === null) return <NotFoundScreen />;
  return (
    <Screen header={<ScreenHeader title="Weekly review" />}>
      {access?.weeklyReviews === false && (
        <HeroCard
          scene="premium"
          label="Premium"
          title="Your review is ready"
          body="Weekly reviews are part of Premium."
        >
          <Button variant="light" label="Upgrade" onPress={() => openPaywall('weeklyReviews')} />
        </HeroCard>
      )}
      {access?.weeklyReviews && review && profile && <ReviewDetails review={review} units={profile.units} />}
    </Screen>
  );
}
