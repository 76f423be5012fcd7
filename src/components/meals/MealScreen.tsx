import type { ReactElement, ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

interface MealScreenProps {
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame of every step of the meal photo flow. Its close button cancels the flow. */
export function MealScreen({ footer, children }: MealScreenProps): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Meal photo" dismissal="close" />} footer={footer}>
      {children}
    </Screen>
  );
}
