import { getDate } from '@test/builders';
import { createOnboardedServices } from '@test/testServices';

import { loadAccess, purchaseSubscription, refreshEntitlement } from './subscription';

it.each([
  [30, true],
  [31, false],
])('%d days after a monthly purchase, with the store unreachable, isPremium is %s', async (dayIndex, expected) => {
  const services = await createOnboardedServices();
  await purchaseSubscription(services, 'fake.monthly');
  services.fakeStore.setState({ billingOutcome: 'unreachable' });
  services.setDateAndTime(getDate(dayIndex));

  await refreshEntitlement(services);

  expect((await loadAccess(services)).isPremium).toBe(expected);
});

it('ends premium when the store no longer reports it', async () => {
  const services = await createOnboardedServices({ premium: true });
  services.fakeStore.setState({ subscriptionExpiresAt: null });

  await refreshEntitlement(services);

  expect((await loadAccess(services)).isPremium).toBe(false);
});
