import type { ReactElement } from 'react';

import { STAGE_ICONS } from '@/components/path/stageIcons';
import { SourceNoteLink } from '@/components/sources/SourceNoteLink';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { HeroCard } from '@/components/ui/HeroCard';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { StatTile } from '@/components/ui/StatTile';
import { STAGE_LABELS } from '@/constants/labels';
import { WEEKLY_FOCUSES } from '@/constants/weeklyFocuses';
import { useServices } from '@/contexts/ServicesContext';
import { wasReviewApplied } from '@/domain/reviews/weeklyFocus';
import { useCalendarDate } from '@/hooks/useCalendarDate';
import type { LocalDate } from '@/types/calendar';
import type { WeightUnit } from '@/types/profile';
import type { WeeklyReview } from '@/types/review';
import { formatDateRange } from '@/utils/dateFormat';
import { getWeekRange, getWeekStart } from '@/utils/localDate';
import { formatCount } from '@/utils/text';
import { formatWeightChange, resolveWeightPlaceholders } from '@/utils/units';

import { CheckInAverageBars } from './CheckInAverageBars';

interface ReviewDetailsProps {
  review: WeeklyReview;
  units: WeightUnit;
}

function describeAdjustmentStatus(review: WeeklyReview, today: LocalDate): string {
  if (!wasReviewApplied(review)) return 'What it suggested';
  return review.effectiveWeekStart === getWeekStart(today) ? 'This week' : 'The next step';
}

export function ReviewDetails({ review, units }: ReviewDetailsProps): ReactElement {
  const { locale } = useServices();
  const today = useCalendarDate();
  const { trendDeltaKg, stageChange } = review;
  const isResumed = stageChange === 'activeLoss' && review.adjustmentKind === 'plateauEnded';
  const weeklyFocus = WEEKLY_FOCUSES[review.weeklyFocusId];

  return (
    <>
      <Column gap="xs">
        <AppText variant="caption">{formatDateRange(getWeekRange(review.weekStart), today, locale)}</AppText>
        <AppText variant="title" role="heading">
          {review.headline}
        </AppText>
      </Column>
      <Row isWrapping>
        {trendDeltaKg === null ? (
          <StatTile value="No entry" caption="No weigh-in that week" />
        ) : (
          <StatTile value={formatWeightChange(trendDeltaKg, units)} caption="Change in trend" />
        )}
        <StatTile
          value={`${review.adherencePct}%`}
          caption={`${review.completedPriorityCount} of ${formatCount(review.openedDayCount, 'priority', 'priorities')}`}
        />
      </Row>
      <Card>
        <AppText variant="label" role="heading">
          Check-in averages
        </AppText>
        <CheckInAverageBars averages={review} />
      </Card>
      {stageChange && (
        <ListCard>
          <ListRow
            icon={STAGE_ICONS[stageChange]}
            title={`${STAGE_LABELS[stageChange]} ${isResumed ? 'resumed' : 'began'}`}
            caption="A change of stage on your path"
          />
        </ListCard>
      )}
      <HeroCard
        scene={weeklyFocus.type}
        label={describeAdjustmentStatus(review, today)}
        title={review.adjustment}
        body={resolveWeightPlaceholders(review.explanation, units)}
      >
        <SourceNoteLink topic={weeklyFocus.sourceTopic} />
      </HeroCard>
      {!wasReviewApplied(review) && (
        <AppText variant="caption">
          {`${review.wasLocked ? 'You didn’t have Premium then' : 'This review arrived after its week had begun'}, so your plan stayed as it was.`}
        </AppText>
      )}
    </>
  );
}
