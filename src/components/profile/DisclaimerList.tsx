import type { ReactElement } from 'react';

import { HeroCard } from '@/components/ui/HeroCard';
import { HandHeartIcon, StethoscopeIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/constants/theme';

export function DisclaimerList(): ReactElement {
  return (
    <>
      <ListCard>
        <ListRow
          icon={HandHeartIcon}
          color={colors.cycle}
          title="Not for everyone"
          caption="Evenday isn’t for you if you’re under 18, pregnant, or have ever had an eating disorder."
        />
        <ListRow
          icon={StethoscopeIcon}
          color={colors.strength}
          title="Ask a clinician first"
          caption="If you’re breastfeeding, or under treatment for any condition."
        />
      </ListCard>
      <HeroCard
        scene="care"
        label="Your wellbeing"
        title="Support, not medical care"
        body="Evenday offers general wellness education and behaviour support. It doesn’t diagnose or treat anything. Stop any exercise that hurts."
      />
    </>
  );
}
