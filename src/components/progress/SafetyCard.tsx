import type { ReactElement } from 'react';

import { SourceNoteLink } from '@/components/sources/SourceNoteLink';
import { IllustratedCard } from '@/components/ui/IllustratedCard';
import type { SafetyConcern } from '@/domain/safety';
import type { SourceTopic } from '@/types/sourceNote';

const CONCERN_TEXTS: Record<SafetyConcern, { body: string; topic: SourceTopic }> = {
  rapidLoss: {
    body: 'Your trend has fallen quickly for three weeks running. Eat a little more, and let a clinician check that all is well.',
    topic: 'rateOfLoss',
  },
  lowWeight: {
    body: 'Your trend is under the usual healthy range for your height. Eat a little more, and talk it over with a clinician.',
    topic: 'safeGoals',
  },
};

interface SafetyCardProps {
  concern: SafetyConcern;
}

export function SafetyCard({ concern }: SafetyCardProps): ReactElement {
  const { body, topic } = CONCERN_TEXTS[concern];

  return (
    <IllustratedCard scene="care" label="Your wellbeing" title="Worth seeing a clinician" body={body}>
      <SourceNoteLink topic={topic} />
    </IllustratedCard>
  );
}
