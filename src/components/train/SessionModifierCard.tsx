import type { ReactElement } from 'react';

import { SparklesIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Toggle } from '@/components/ui/Toggle';
import type { SessionModifiers } from '@/types/workout';
import { capitalizeFirstLetter, joinPhrases } from '@/utils/text';

const MODIFIER_PHRASES: [keyof SessionModifiers, string][] = [
  ['isShort', 'shorter'],
  ['reducedIntensity', 'gentler'],
  ['isTravel', 'without equipment'],
];

interface SessionModifierCardProps {
  modifiers: SessionModifiers;
  isApplied: boolean;
  onChange: (isApplied: boolean) => void;
}

export function SessionModifierCard({ modifiers, isApplied, onChange }: SessionModifierCardProps): ReactElement | null {
  const phrases = MODIFIER_PHRASES.filter(([name]) => modifiers[name]).map(([, phrase]) => phrase);

  if (phrases.length === 0) return null;
  return (
    <ListCard>
      <ListRow
        icon={SparklesIcon}
        title="Fitted to today"
        caption={`${capitalizeFirstLetter(joinPhrases(phrases))}. Switch off for your usual session.`}
        trailing={<Toggle label="Fitted to today" isOn={isApplied} onChange={onChange} />}
      />
    </ListCard>
  );
}
