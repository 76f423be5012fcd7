import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { createDatabase } from '@/db/database';
import { pressButton, renderApp } from '@test/renderApp';
import { createOnboardedServices, createTestServices } from '@test/testServices';

import { createMemorySqlDriver } from '../../dev/fakes/memorySqlDriver';

function createServicesWithFailingFirstOpen() {
  const driver = createMemorySqlDriver();
  jest.spyOn(driver, 'openConnection').mockRejectedValueOnce(new Error('disk I/O error'));
  return { ...createTestServices(), database: createDatabase(driver) };
}

it('shows the recovery screen when the database does not open', async () => {
  await renderApp(createServicesWithFailingFirstOpen());

  expect(screen.getByText('Your plan didn’t open')).toBeVisible();
});

it('opens the database again on Try again', async () => {
  await renderApp(createServicesWithFailingFirstOpen());

  await pressButton('Try again');

  expect(await screen.findByText('Set up my plan')).toBeVisible();
});

it('recovers from the error boundary on Try again', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const services = await createOnboardedServices();
  await services.database.runTransaction((tx) => tx.run(sql`alter table checkIns rename to hiddenCheckIns`));
  await renderApp(services);
  await screen.findByText('Something went wrong');
  await services.database.runTransaction((tx) => tx.run(sql`alter table hiddenCheckIns rename to checkIns`));

  await pressButton('Try again');

  expect(await screen.findByText('Your one priority')).toBeVisible();
  consoleError.mockRestore();
});

it('leads from an unknown link to Today', async () => {
  await renderApp(await createOnboardedServices(), '/missing');

  await pressButton('Go to Today');

  expect(await screen.findByText('Your one priority')).toBeVisible();
});
