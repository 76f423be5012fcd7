import type { ReactElement } from 'react';

import { CheckInForm } from '@/components/checkIn/CheckInForm';
import { WeighInForm } from '@/components/progress/WeighInForm';
import { Sheet } from '@/components/ui/Sheet';
import { useToday } from '@/hooks/useToday';
import { closeSheet, useSheetStore } from '@/stores/sheetStore';

/** Shows the sheets that any screen or reminder can open. */
export function SheetHost(): ReactElement | null {
  const { sheetName, isOpen, editedEntry, openCount } = useSheetStore();
  // This query is always mounted, so an open is recorded whichever screen is shown.
  const today = useToday({ isBackground: true });

  if (!today) return null;
  const formKey = `${today.dayPlan.date} ${openCount}`;

  return (
    <Sheet isOpen={isOpen} onClose={closeSheet}>
      {sheetName === 'checkIn' && <CheckInForm key={formKey} today={today} />}
      {sheetName === 'weighIn' && (
        <WeighInForm
          key={formKey}
          units={today.profile.units}
          lastWeightKg={today.lastWeightKg}
          editedEntry={editedEntry}
        />
      )}
    </Sheet>
  );
}
