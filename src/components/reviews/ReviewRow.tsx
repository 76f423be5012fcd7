import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { LockIcon, NotebookTextIcon } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/contexts/ServicesContext';
import { wasReviewApplied } from '@/domain/reviews/weeklyFocus';
import { useCalendarDate } from '@/hooks/useCalendarDate';
import { usePremiumAction } from '@/hooks/usePremiumAction';
import type { WeeklyReview } from '@/types/review';
import { formatDateRange } from '@/utils/dateFormat';
import { getWeekRange } from '@/utils/localDate';

interface ReviewRowProps {
  review: WeeklyReview;
  isLocked: boolean;
}

export function ReviewRow({ review, isLocked }: ReviewRowProps): ReactElement {
  const { locale } = useServices();
  const title = formatDateRange(getWeekRange(review.weekStart), useCalendarDate(), locale);
  const openReview = usePremiumAction('weeklyReviews', () => router.navigate(`/reviews/${review.weekStart}`));

  if (isLocked)
    return (
      <ListRow
        icon={LockIcon}
        title={title}
        caption="Weekly review"
        trailing={<Chip label="Upgrade" />}
        onPress={openReview}
      />
    );
  return (
    <ListRow
      icon={NotebookTextIcon}
      title={title}
      caption={wasReviewApplied(review) ? `Next: ${review.adjustment.toLowerCase()}` : review.headline}
      onPress={openReview}
    />
  );
}
