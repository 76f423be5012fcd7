import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { InfoIcon, Maximize2Icon, Minimize2Icon, ShuffleIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import { colors, spacing } from '@/constants/theme';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { reducePriorityAction, replacePriorityAction, restorePriorityAction } from '@/services/today/priorityChoices';
import type { DayPlan } from '@/types/dayPlan';

import { PriorityExplanation } from './PriorityExplanation';

interface PriorityOptionsProps {
  dayPlan: DayPlan;
}

export function PriorityOptions({ dayPlan }: PriorityOptionsProps): ReactElement {
  const [isExplained, setIsExplained] = useState(false);
  const { mutate: reduceAction } = useServiceMutation(reducePriorityAction);
  const { mutate: restoreAction } = useServiceMutation(restorePriorityAction);
  const { mutate: replaceAction } = useServiceMutation(replacePriorityAction);
  const actionKey = { date: dayPlan.date, actionId: dayPlan.priorityId };
  const { size } = dayPlan.priorityDetails;
  const color = colors.textOnHero;

  return (
    <Column gap="xs" style={styles.options}>
      <Row gap="xs" isWrapping style={styles.buttons}>
        {size === 'full' && (
          <TextButton icon={Minimize2Icon} label="Smaller" color={color} onPress={() => reduceAction(actionKey)} />
        )}
        {size === 'reduced' && (
          <TextButton icon={Maximize2Icon} label="Full size" color={color} onPress={() => restoreAction(actionKey)} />
        )}
        <TextButton icon={ShuffleIcon} label="Another" color={color} onPress={() => replaceAction(actionKey)} />
        <TextButton
          icon={InfoIcon}
          label="Why this?"
          color={color}
          isExpanded={isExplained}
          onPress={() => setIsExplained(!isExplained)}
        />
      </Row>
      {isExplained && <PriorityExplanation dayPlan={dayPlan} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  options: { marginTop: -spacing.md, marginBottom: -spacing.lg },
  buttons: { justifyContent: 'space-around', marginHorizontal: -spacing.sm, maxWidth: '110%' },
});
