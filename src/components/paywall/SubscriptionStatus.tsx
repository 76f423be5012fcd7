import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FeatureList } from '@/components/ui/FeatureList';
import { HeroCard } from '@/components/ui/HeroCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useServiceMutation } from '@/hooks/useServiceMutation';

import { PREMIUM_FEATURE_ROWS } from './premiumFeatures';

export function SubscriptionStatus(): ReactElement {
  const { mutate: openManagement } = useServiceMutation(({ billing }) => billing.openSubscriptionManagement());

  return (
    <Screen
      header={<ScreenHeader title="Evenday Premium" dismissal="close" />}
      footer={<Button variant="secondary" label="Manage subscription" onPress={openManagement} />}
    >
      <HeroCard
        scene="premium"
        label="Thank you"
        title="You have Premium"
        body="The store shows your renewal date and lets you cancel. If it ends, everything you’ve entered stays."
      />
      <Card>
        <FeatureList features={Object.values(PREMIUM_FEATURE_ROWS)} />
      </Card>
    </Screen>
  );
}
