import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import { EQUIPMENT_LABELS } from '@/constants/labels';
import type { Exercise } from '@/types/exercise';

import { ExerciseRow } from './ExerciseRow';

interface SwapSheetProps {
  isOpen: boolean;
  alternatives: readonly Exercise[];
  onSelect: (alternative: Exercise) => void;
  onClose: () => void;
}

function describeRequirements({ equipment, floor }: Exercise): string {
  return (
    (equipment.map((item) => EQUIPMENT_LABELS[item]).join(', ') || 'No equipment') + (floor ? ' · on the floor' : '')
  );
}

export function SwapSheet({ isOpen, alternatives, onSelect, onClose }: SwapSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetContent title="Swap exercise" onClose={onClose}>
        <AppText>The same kind of movement, within your preferences.</AppText>
        <ListCard>
          {alternatives.map((alternative) => (
            <ExerciseRow
              key={alternative.id}
              exerciseId={alternative.id}
              caption={describeRequirements(alternative)}
              onPress={() => onSelect(alternative)}
            />
          ))}
        </ListCard>
      </SheetContent>
    </Sheet>
  );
}
