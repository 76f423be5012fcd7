import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Services } from '@/services/interfaces';
import { purchaseSubscription, restoreSubscription, type SubscriptionOutcome } from '@/services/subscription';
import type { Product } from '@/types/billing';

import { useServiceMutation } from './useServiceMutation';

export interface Paywall {
  isLoading: boolean;
  /** Empty when the store cannot be reached. */
  products: Product[];
  selectedProduct: Product | undefined;
  /** The outcome of the last purchase or restore. */
  outcome: SubscriptionOutcome | undefined;
  isRequestPending: boolean;
  selectProduct: (productId: string) => void;
  reloadProducts: () => void;
  purchaseProduct: (productId: string) => void;
  restorePurchases: () => void;
}

/** Without a productId, it restores earlier purchases. */
function requestSubscription(services: Services, productId: string | null): Promise<SubscriptionOutcome> {
  return productId === null ? restoreSubscription(services) : purchaseSubscription(services, productId);
}

export function usePaywall(): Paywall {
  const { billing } = useServices();
  const {
    data: products = [],
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['products'],
    queryFn: () => billing.getProducts(),
    // A static query is not refetched after mutations, which would call the store each time.
    staleTime: 'static',
    refetchInterval: false,
    throwOnError: false,
  });
  const [selectedProductId, selectProduct] = useState<string>();
  const request = useServiceMutation(requestSubscription, { isExclusive: true });

  return {
    isLoading: isPending,
    products,
    selectedProduct: products.find((product) => product.id === selectedProductId) ?? products[0],
    outcome: request.data,
    isRequestPending: request.isPending,
    selectProduct,
    reloadProducts: () => void refetch(),
    purchaseProduct: request.mutate,
    restorePurchases: () => request.mutate(null),
  };
}
