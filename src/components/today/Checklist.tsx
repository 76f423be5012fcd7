import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CheckRow } from '@/components/ui/CheckRow';
import { CheckIcon, LockIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { colors } from '@/constants/theme';
import { openPaywall } from '@/hooks/useAccess';
import { useSetCompletion } from '@/hooks/useToday';
import type { TodayOverview } from '@/services/today/todayOverview';
import { formatCount } from '@/utils/text';

import { ACTION_ICON_COMPONENTS, ACTION_TYPE_COLORS } from './actionAppearance';

interface ChecklistProps {
  today: TodayOverview;
}

export function Checklist({ today }: ChecklistProps): ReactElement {
  const { dayPlan, lockedItemCount, unplannedCompletions } = today;
  const setCompletion = useSetCompletion();

  function openSourceNotes(): void {
    router.navigate({ pathname: '/sources', params: { topics: dayPlan.items.map((item) => item.sourceTopic).join() } });
  }

  return (
    <Section title="If you have room" action={{ label: 'Why these?', onPress: openSourceNotes }}>
      <ListCard>
        {dayPlan.items.map((item) => (
          <CheckRow
            key={item.id}
            icon={ACTION_ICON_COMPONENTS[item.icon]}
            color={ACTION_TYPE_COLORS[item.type]}
            title={item.text}
            caption={item.detail}
            isChecked={item.done}
            onToggle={() => setCompletion({ date: dayPlan.date, actionId: item.id, isDone: !item.done })}
          />
        ))}
        {unplannedCompletions.map((completion) => (
          <ListRow key={completion.actionId} icon={CheckIcon} title={completion.text} caption="Done earlier today" />
        ))}
        {lockedItemCount > 0 && (
          <ListRow
            icon={LockIcon}
            color={colors.textSecondary}
            titleColor={colors.textSecondary}
            title={`${formatCount(lockedItemCount, 'more idea')} for today`}
            caption="Premium adds the full checklist"
            onPress={() => openPaywall('fullChecklist')}
          />
        )}
      </ListCard>
    </Section>
  );
}
