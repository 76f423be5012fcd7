import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { describeMaintenanceRange } from '@/components/path/stageDescriptions';
import { STAGE_ICONS } from '@/components/path/stageIcons';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { PlusIcon } from '@/components/ui/icons';
import { IllustratedCard } from '@/components/ui/IllustratedCard';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { TabHeader } from '@/components/ui/TabHeader';
import { STAGE_LABELS } from '@/constants/labels';
import type { ProgressOverview } from '@/services/weight/progressOverview';
import { openSheet } from '@/stores/sheetStore';
import { formatWeight } from '@/utils/units';

import { ReviewSection } from './ReviewSection';
import { SafetyCard } from './SafetyCard';
import { TrendCard } from './TrendCard';
import { WeighInBanner } from './WeighInBanner';

interface ProgressSummaryProps {
  overview: ProgressOverview;
}

/** Everything on Progress above the list of entries. */
export const ProgressSummary = memo(function ProgressSummary({ overview }: ProgressSummaryProps): ReactElement {
  const { profile, plan, latestPoint, fourWeekTrend, safetyConcern, isWithinRange, isAboveRange } = overview;

  return (
    <>
      <TabHeader
        caption={
          plan.stage === 'maintenance'
            ? `Range ${describeMaintenanceRange(profile)}`
            : `Goal ${formatWeight(profile.goalWeightKg, profile.units)}`
        }
        title="Progress"
        trailing={<Button isCompact icon={PlusIcon} label="Weigh in" onPress={() => openSheet('weighIn')} />}
      />
      <WeighInBanner />
      {safetyConcern && <SafetyCard concern={safetyConcern} />}
      {latestPoint ? (
        <TrendCard
          trendKg={latestPoint.trendKg}
          fourWeekTrend={fourWeekTrend}
          isWithinRange={isWithinRange}
          units={profile.units}
        />
      ) : (
        <HeroCard
          scene="trend"
          label="Your trend"
          title="It starts with one entry"
          body="The trend smooths out daily ups and downs. Once a week is enough."
        >
          <Button variant="light" label="Add a weight" onPress={() => openSheet('weighIn')} />
        </HeroCard>
      )}
      {isAboveRange && (
        <IllustratedCard
          scene="activeLoss"
          label="Your range"
          title="Your trend has drifted up"
          body="That’s common, and staying in maintenance is fine. If you’d like a steady pace again, save your goal."
        >
          <Button
            isCompact
            variant="secondary"
            label="Review my goal"
            onPress={() => router.navigate('/settings/goal')}
          />
        </IllustratedCard>
      )}
      <ListCard>
        <ListRow
          icon={STAGE_ICONS[plan.stage]}
          title="Your path"
          caption={`Now in ${STAGE_LABELS[plan.stage].toLowerCase()}`}
          onPress={() => router.navigate('/path')}
        />
      </ListCard>
      <ReviewSection overview={overview} />
      {latestPoint && <Section title="Entries" />}
    </>
  );
});
