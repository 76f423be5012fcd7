import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { describeEquipment } from '@/components/profile/profileDescriptions';
import { NextSessionCard } from '@/components/train/NextSessionCard';
import { RecoveryBanner } from '@/components/train/RecoveryBanner';
import { countLoggedSets } from '@/components/train/trainingDescriptions';
import { WeekSessionList } from '@/components/train/WeekSessionList';
import { NotebookTextIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { ListScreen } from '@/components/ui/ListScreen';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TabHeader } from '@/components/ui/TabHeader';
import { colors } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useProfile } from '@/hooks/useProfile';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { loadTrainOverview, loadWorkoutLogPage } from '@/services/training/trainOverview';
import { formatRelativeDate } from '@/utils/dateFormat';
import { formatCount } from '@/utils/text';

export default function TrainScreen(): ReactElement {
  const { locale } = useServices();
  const profile = useProfile();
  const overview = useServiceQuery(['train'], loadTrainOverview);
  const logs = usePagedQuery(['workoutLogs'], loadWorkoutLogPage);

  if (!overview || !profile) return <Screen />;
  return (
    <ListScreen
      {...logs}
      initialRowCount={3}
      getKey={(log) => String(log.id)}
      renderRow={(log) => (
        <ListRow
          title={log.name}
          caption={`${formatRelativeDate(log.date, overview.planDate, locale)} · ${formatCount(countLoggedSets(log), 'set')}`}
          onPress={() => router.navigate(`/workout/logs/${log.id}`)}
        />
      )}
      emptyState={
        <ListCard>
          <ListRow
            icon={NotebookTextIcon}
            color={colors.textSecondary}
            title="They’ll appear here"
            caption="Each one sets the reps for the next"
          />
        </ListCard>
      }
    >
      <TabHeader caption={describeEquipment(profile)} title="Train" />
      <RecoveryBanner checkIn={overview.checkIn} />
      <NextSessionCard overview={overview} />
      <WeekSessionList overview={overview} />
      <Section title="Past sessions" />
    </ListScreen>
  );
}
