import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CheckIcon, DumbbellIcon, LockIcon, NotebookTextIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { colors } from '@/constants/theme';
import { openPaywall } from '@/hooks/useAccess';
import type { TrainOverview, WeekSession } from '@/services/training/trainOverview';
import type { LocalDate } from '@/types/calendar';
import { formatWeekday } from '@/utils/dateFormat';

interface WeekSessionListProps {
  overview: TrainOverview;
}

function describeSchedule({ date, completedDate, displacedDates, session }: WeekSession, planDate: LocalDate): string {
  if (completedDate) return completedDate === planDate ? 'Done today' : `Done on ${formatWeekday(completedDate)}`;
  const duration = `${session.durationMinutes} minutes`;
  if (date < planDate || displacedDates.includes(date)) return `Optional · ${duration}`;
  if (date === planDate) return `Today · ${duration}`;
  return `${displacedDates.length > 0 ? 'Moved to ' : ''}${formatWeekday(date)} · ${duration}`;
}

export function WeekSessionList({ overview }: WeekSessionListProps): ReactElement {
  return (
    <Section
      title="This week"
      action={{ label: 'Change days', onPress: () => router.navigate('/settings/training-days') }}
    >
      <ListCard>
        {overview.weekSessions.map((weekSession) => (
          <ListRow
            key={weekSession.sessionIndex}
            icon={weekSession.completedDate ? CheckIcon : DumbbellIcon}
            color={weekSession.completedDate ? colors.primary : colors.strength}
            title={weekSession.loggedName ?? weekSession.session.name}
            caption={describeSchedule(weekSession, overview.planDate)}
            onPress={() => router.navigate(`/workout/${weekSession.sessionIndex}`)}
          />
        ))}
        {overview.hasFewerSessions && (
          <ListRow
            icon={NotebookTextIcon}
            color={colors.textSecondary}
            titleColor={colors.textSecondary}
            title="One session fewer"
            caption="A lighter week, from your review"
          />
        )}
        {!overview.access.trainingVariety && (
          <ListRow
            icon={LockIcon}
            color={colors.textSecondary}
            titleColor={colors.textSecondary}
            title="More variety"
            caption="Premium adds sessions and swaps"
            onPress={() => openPaywall('trainingVariety')}
          />
        )}
      </ListCard>
    </Section>
  );
}
