import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { describeTarget } from '@/components/path/stageDescriptions';
import { STAGE_ICONS } from '@/components/path/stageIcons';
import { TargetIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow, type ListRowContent } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { WEEKLY_FOCUSES } from '@/constants/weeklyFocuses';
import type { TodayOverview } from '@/services/today/todayOverview';

import { ACTION_TYPE_COLORS } from './actionAppearance';

interface WeekSectionProps {
  today: TodayOverview;
}

function describeStage({ plan, profile }: TodayOverview): ListRowContent {
  if (plan.stage === 'adaptation')
    return { title: 'Finding your rhythm', caption: 'Two weeks of small steps, with no hurry' };
  if (plan.stage === 'plateauReview') return { title: 'Taking stock until Monday', caption: 'Nothing gets stricter' };
  return describeTarget(plan, profile);
}

export function WeekSection({ today }: WeekSectionProps): ReactElement {
  const weeklyFocus = WEEKLY_FOCUSES[today.dayPlan.weeklyFocusId];

  return (
    <Section title="This week">
      <ListCard>
        <ListRow
          icon={TargetIcon}
          color={ACTION_TYPE_COLORS[weeklyFocus.type]}
          title={weeklyFocus.title}
          caption={weeklyFocus.summary}
          onPress={() => router.navigate(`/sources/${weeklyFocus.sourceTopic}`)}
        />
        <ListRow
          icon={STAGE_ICONS[today.plan.stage]}
          {...describeStage(today)}
          onPress={() => router.navigate('/path')}
        />
      </ListCard>
    </Section>
  );
}
