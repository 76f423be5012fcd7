import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/CheckRow';
import { Column } from '@/components/ui/Column';
import { WifiOffIcon } from '@/components/ui/icons';
import { colors } from '@/constants/theme';
import type { Paywall } from '@/hooks/usePaywall';
import type { Product } from '@/types/billing';

const PERIOD_NAMES: Record<Product['periodUnit'], string> = {
  day: 'Daily',
  week: 'Weekly',
  month: 'Monthly',
  year: 'Yearly',
};

interface ProductOptionsProps {
  paywall: Paywall;
}

function describePeriod({ periodCount, periodUnit }: Product): string {
  return periodCount === 1 ? PERIOD_NAMES[periodUnit] : `${periodCount}-${periodUnit}`;
}

export function describePrice({ displayPrice, periodCount, periodUnit }: Product): string {
  return periodCount === 1 ? `${displayPrice} a ${periodUnit}` : `${displayPrice} every ${periodCount} ${periodUnit}s`;
}

export function ProductOptions({ paywall }: ProductOptionsProps): ReactElement {
  if (paywall.isLoading) {
    return (
      <Card style={styles.loading}>
        <ActivityIndicator aria-label="Loading prices" color={colors.primary} />
      </Card>
    );
  }
  if (paywall.products.length === 0) {
    return (
      <Banner
        icon={WifiOffIcon}
        color={colors.meals}
        title="The store can’t be reached"
        message="Everything free keeps working in the meantime."
      >
        <Button isCompact variant="secondary" label="Try again" onPress={paywall.reloadProducts} />
      </Banner>
    );
  }
  return (
    <Column gap="sm">
      {paywall.products.map((product) => (
        <CheckRow
          key={product.id}
          isStandalone
          role="radio"
          title={describePrice(product)}
          caption={`${describePeriod(product)} plan`}
          isChecked={product === paywall.selectedProduct}
          onToggle={() => paywall.selectProduct(product.id)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The height of two products, so that nothing moves when they arrive.
  loading: { height: 144, justifyContent: 'center' },
});
