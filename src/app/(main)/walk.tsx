import type { ReactElement } from 'react';

import { WalkTimer } from '@/components/today/WalkTimer';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { loadWalkOverview } from '@/services/today/walk';

export default function WalkScreen(): ReactElement {
  const walkOverview = useServiceQuery(['walk'], loadWalkOverview);

  if (!walkOverview) return <Screen header={<ScreenHeader title="Timer" dismissal="close" />} />;
  return <WalkTimer {...walkOverview} />;
}
