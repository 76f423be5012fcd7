import type { ReactElement } from 'react';

import { CheckInAverageBars } from '@/components/reviews/CheckInAverageBars';
import { SourceNoteLink } from '@/components/sources/SourceNoteLink';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { FeatureList } from '@/components/ui/FeatureList';
import { CompassIcon, FootprintsIcon, LockIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { colors } from '@/constants/theme';
import { WEEKLY_FOCUSES } from '@/constants/weeklyFocuses';
import { selectPlateauChange } from '@/domain/reviews/plateauChange';
import { openPaywall } from '@/hooks/useAccess';
import { useStageOverview } from '@/hooks/useStageOverview';
import { formatCount } from '@/utils/text';

export function PlateauSummaryCard(): ReactElement | null {
  const overview = useStageOverview();

  if (!overview) return null;
  const summary = overview.plateauSummary;
  if (!summary) {
    return (
      <ListCard>
        <ListRow
          icon={LockIcon}
          title="Look back at three weeks"
          caption="Premium finds one thing to try"
          onPress={() => openPaywall('stageAdjustments')}
        />
      </ListCard>
    );
  }

  const { weeklyFocusId, finding } = selectPlateauChange(summary);
  const features = [
    {
      icon: FootprintsIcon,
      title: formatCount(summary.activeDayCount, 'active day'),
      caption: 'With a walk or a session marked done',
    },
    {
      icon: CompassIcon,
      color: colors.meals,
      title: `To try from Monday: ${WEEKLY_FOCUSES[weeklyFocusId].subject}`,
      caption: finding,
    },
  ];
  return (
    <Section title="Your last three weeks">
      <Card>
        <Column gap="xl">
          <CheckInAverageBars averages={summary} />
          <FeatureList features={features} />
          <SourceNoteLink topic="plateaus" label="Why plateaus happen" />
        </Column>
      </Card>
    </Section>
  );
}
