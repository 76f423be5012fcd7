import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { storeBillingModule } from '../../../modules/store-billing';

import { createStoreBilling } from './storeBilling';

jest.mock('../../../modules/store-billing', () => ({
  storeBillingModule: {
    getProducts: jest.fn(),
    getActiveSubscriptions: jest.fn(async () => []),
    syncPurchases: jest.fn(),
  },
}));

const productId = 'evenday.premium.monthly';
const billing = createStoreBilling(createFakeClock(new Date('2027-01-04T08:00:00Z')));

it.each([
  ['the store’s expiry', { productId, expiresAtMs: Date.parse('2027-02-01T00:00:00Z') }, '2027-02-01T00:00:00.000Z'],
  ['the grace period when the store gives no expiry', { productId }, '2027-01-11T08:00:00.000Z'],
  [
    'the grace period when the store still grants an expired subscription',
    { productId, expiresAtMs: 1 },
    '2027-01-11T08:00:00.000Z',
  ],
])('grants premium until %s', async (_description, subscription, expiresAt) => {
  storeBillingModule.getActiveSubscriptions.mockResolvedValueOnce([subscription]);

  expect(await billing.getEntitlement()).toMatchObject({ premium: true, expiresAt });
});

it('grants nothing for an unknown product', async () => {
  storeBillingModule.getActiveSubscriptions.mockResolvedValueOnce([{ productId: 'other' }]);

  expect(await billing.getEntitlement()).toMatchObject({ premium: false, expiresAt: null });
});

it('keeps the store’s price and parses its period', async () => {
  storeBillingModule.getProducts.mockResolvedValueOnce([{ id: productId, displayPrice: '14,99 €', period: 'P3M' }]);

  expect(await billing.getProducts()).toEqual([
    { id: productId, displayPrice: '14,99 €', periodUnit: 'month', periodCount: 3 },
  ]);
});

it('synchronises with the store on restore only', async () => {
  await billing.getEntitlement();
  await billing.restore();

  expect(storeBillingModule.syncPurchases).toHaveBeenCalledTimes(1);
});
