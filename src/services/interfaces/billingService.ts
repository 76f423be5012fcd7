import type { Entitlement, Product, PurchaseOutcome } from '@/types/billing';

/** Every asynchronous method rejects when the store refuses or cannot be reached. */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  openSubscriptionManagement(): Promise<void>;
  /** Calls listener when the store reports a change, such as an approved pending purchase. Returns its remover. */
  addChangeListener(listener: () => void): () => void;
}
