import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { FeatureList } from '@/components/ui/FeatureList';
import { HeroCard } from '@/components/ui/HeroCard';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { colors } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePaywall } from '@/hooks/usePaywall';
import type { SubscriptionOutcome } from '@/services/subscription';
import type { PremiumFeature } from '@/types/billing';

import { PREMIUM_FEATURE_ROWS } from './premiumFeatures';
import { describePrice, ProductOptions } from './ProductOptions';

const GENERAL_LEAD = { title: 'A plan that learns your weeks', caption: 'Your daily priority stays free either way' };

const OUTCOME_MESSAGES: Partial<Record<SubscriptionOutcome, string>> = {
  pending: 'Your purchase is waiting for the store’s approval. Premium starts by itself once it’s through.',
  cancelled: 'Purchase cancelled. Nothing has changed.',
  failed: 'The store couldn’t complete that. Your plan hasn’t changed.',
  nothingToRestore: 'The store found no active subscription for your account.',
};

interface SubscriptionOfferProps {
  /** What the user just tapped. */
  feature: PremiumFeature | undefined;
}

export function SubscriptionOffer({ feature }: SubscriptionOfferProps): ReactElement {
  const paywall = usePaywall();
  const { selectedProduct, outcome } = paywall;
  const lead = feature ? PREMIUM_FEATURE_ROWS[feature] : GENERAL_LEAD;
  const outcomeMessage = outcome && OUTCOME_MESSAGES[outcome];

  useAnnouncement(outcomeMessage);

  const footer = (
    <>
      <Column gap="md">
        {outcomeMessage !== undefined && (
          <AppText variant="control" color={colors.meals} isCentered>
            {outcomeMessage}
          </AppText>
        )}
        {selectedProduct && (
          <Button
            label={`Subscribe for ${describePrice(selectedProduct)}`}
            isBusy={paywall.isRequestPending}
            onPress={() => paywall.purchaseProduct(selectedProduct.id)}
          />
        )}
      </Column>
      <Row gap="sm" isSpread isWrapping>
        <TextButton label="Restore purchase" onPress={paywall.restorePurchases} />
        <TextButton label="Privacy" onPress={() => router.navigate('/legal/privacy')} />
        <TextButton label="Terms" onPress={() => router.navigate('/legal/terms')} />
      </Row>
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Evenday Premium" dismissal="close" />} footer={footer}>
      <HeroCard scene="premium" label="With Premium" title={lead.title} body={`${lead.caption}.`} />
      <ProductOptions paywall={paywall} />
      {selectedProduct && (
        <AppText variant="caption">
          Charged to your store account. It renews at the same price and period unless you cancel in the store at least
          a day before.
        </AppText>
      )}
      <Section title={feature ? 'Also included' : 'Included'}>
        <Card>
          <FeatureList features={Object.values(PREMIUM_FEATURE_ROWS).filter((row) => row !== lead)} />
        </Card>
      </Section>
    </Screen>
  );
}
