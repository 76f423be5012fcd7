import { loadStageOverview, type StageOverview } from '@/services/plan/stageOverview';

import { useServiceQuery } from './useServiceQuery';

export function useStageOverview(): StageOverview | undefined {
  return useServiceQuery(['stageOverview'], loadStageOverview);
}
