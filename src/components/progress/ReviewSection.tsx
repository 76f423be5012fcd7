import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ReviewRow } from '@/components/reviews/ReviewRow';
import { Chip } from '@/components/ui/Chip';
import { LockIcon, NotebookTextIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow, type ListRowContent } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { openPaywall } from '@/hooks/useAccess';
import type { ProgressOverview } from '@/services/weight/progressOverview';
import { formatCount } from '@/utils/text';

interface ReviewSectionProps {
  overview: ProgressOverview;
}

function describeUpcomingReview(missingEntryCount: number): ListRowContent {
  if (missingEntryCount === 0) return { title: 'Your first review', caption: 'It arrives on Monday' };
  return {
    title: 'Not enough entries yet',
    caption: `A review needs ${formatCount(missingEntryCount, 'more weigh-in')}`,
  };
}

export function ReviewSection({ overview }: ReviewSectionProps): ReactElement {
  const { latestReview, missingReviewEntryCount, access } = overview;

  if (latestReview) {
    return (
      <Section title="Weekly reviews" action={{ label: 'See all', onPress: () => router.navigate('/reviews') }}>
        <ListCard>
          <ReviewRow review={latestReview} isLocked={!access.weeklyReviews} />
        </ListCard>
      </Section>
    );
  }

  const content = describeUpcomingReview(missingReviewEntryCount);
  return (
    <Section title="Weekly reviews">
      <ListCard>
        {access.weeklyReviews ? (
          <ListRow icon={NotebookTextIcon} {...content} />
        ) : (
          <ListRow
            icon={LockIcon}
            {...content}
            trailing={<Chip label="Upgrade" />}
            onPress={() => openPaywall('weeklyReviews')}
          />
        )}
      </ListCard>
    </Section>
  );
}
