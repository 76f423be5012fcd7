import type { ReactElement } from 'react';

import { triggerHaptic } from '@/utils/haptics';

import { CheckCircle } from './CheckCircle';
import { ListRow, type ListRowContent } from './ListRow';
import { surfaceStyles } from './surfaceStyles';

interface CheckRowProps extends ListRowContent {
  isChecked: boolean;
  onToggle: () => void;
  role?: 'checkbox' | 'radio';
  /** Draws the row as a card of its own, outlined when checked. */
  isStandalone?: boolean;
}

export function CheckRow({
  isChecked,
  onToggle,
  role = 'checkbox',
  isStandalone,
  ...content
}: CheckRowProps): ReactElement {
  function handlePress(): void {
    triggerHaptic('impact');
    onToggle();
  }

  return (
    <ListRow
      {...content}
      role={role}
      aria-checked={isChecked}
      onPress={handlePress}
      trailing={<CheckCircle isChecked={isChecked} />}
      style={isStandalone && [surfaceStyles.card, isChecked && surfaceStyles.selected]}
    />
  );
}
