import type { ReactElement } from 'react';

import { ReviewRow } from '@/components/reviews/ReviewRow';
import { HeroCard } from '@/components/ui/HeroCard';
import { ListScreen } from '@/components/ui/ListScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAccess } from '@/hooks/useAccess';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { loadReviewPage } from '@/services/reviews/loadReviews';

export default function ReviewListScreen(): ReactElement {
  const access = useAccess();
  const reviews = usePagedQuery(['reviews'], loadReviewPage);

  return (
    <ListScreen
      {...reviews}
      header={<ScreenHeader title="Weekly reviews" />}
      getKey={(review) => review.weekStart}
      renderRow={(review) => <ReviewRow review={review} isLocked={!access?.weeklyReviews} />}
      emptyState={
        <HeroCard
          scene="trend"
          label="Weekly reviews"
          title="Nothing here yet"
          body="A review arrives each Monday, once you have three weigh-ins."
        />
      }
    />
  );
}
