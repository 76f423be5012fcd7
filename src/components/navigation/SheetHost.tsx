import type { ReactElement } from 'react';

import { CheckInForm } from '@/components/checkIn/CheckInForm';
import { WeighInForm } from '@/components/progress/WeighInForm';
import { Sheet } from '@/components/ui/Sheet';
import type { TodayOverview } from '@/services/today/todayOverview';
import { closeSheet, useSheetStore } from '@/stores/sheetStore';

interface SheetHostProps {
  today: TodayOverview;
}

/** Shows the sheets that any screen or reminder can open. */
export function SheetHost({ today }: SheetHostProps): ReactElement {
  const { sheetName, isOpen, editedEntry, openCount } = useSheetStore();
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
