import type { ReactElement } from 'react';

import { DisclaimerList } from '@/components/profile/DisclaimerList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function DisclaimerScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Disclaimer" />}>
      <DisclaimerList />
    </Screen>
  );
}
