import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SparklesIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { colors } from '@/constants/theme';
import { useAccess } from '@/hooks/useAccess';

export function SubscriptionSection(): ReactElement {
  const content = useAccess()?.isPremium
    ? { title: 'Premium is on', caption: 'Manage your subscription' }
    : { title: 'Free plan', caption: 'See Premium, or restore a purchase' };

  return (
    <Section title="Subscription">
      <ListCard>
        <ListRow icon={SparklesIcon} color={colors.meals} {...content} onPress={() => router.navigate('/paywall')} />
      </ListCard>
    </Section>
  );
}
