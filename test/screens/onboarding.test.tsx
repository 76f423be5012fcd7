import { screen } from '@testing-library/react-native';

import { loadProfile } from '@/services/profile/loadProfile';
import { enterText, pressButton, pressControl, relaunchApp, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/testServices';
import {
  acceptRemainingDefaults,
  completeOnboardingScreens,
  openMeasurementStep,
  submitMeasurements,
} from '@test/userFlows';

it('acceptance check 1: onboarding leads to Today with the adaptation stage and one priority', async () => {
  await renderApp(createTestServices());

  await completeOnboardingScreens();

  expect(await screen.findByText('Adaptation · week 1')).toBeVisible();
  expect(screen.getAllByText('Your one priority')).toHaveLength(1);
  expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
});

it('opens Today after a restart once onboarding is complete', async () => {
  const services = createTestServices();
  await renderApp(services);
  await completeOnboardingScreens();

  await relaunchApp(services);

  expect(await screen.findByText('Your one priority')).toBeVisible();
});

it('stores nothing before the last step', async () => {
  const services = createTestServices();
  await renderApp(services);

  await openMeasurementStep();
  await submitMeasurements();

  expect(await loadProfile(services)).toBeNull();
});

it('refuses a goal under BMI 18.5 and names the lowest allowed goal', async () => {
  await renderApp(createTestServices());
  await openMeasurementStep();

  await submitMeasurements({ goal: '48' });

  expect(screen.getByRole('alert')).toHaveTextContent(/lowest goal for your height is 50.4 kg/);
});

it('keeps the answers after going back', async () => {
  await renderApp(createTestServices());
  await openMeasurementStep();
  await submitMeasurements({ weight: '93,5' });

  await pressButton('Back');

  expect(screen.getByLabelText('Current weight')).toHaveDisplayValue('93.5');
});

it('passes the disclaimer again after going back from an incomplete step', async () => {
  await renderApp(createTestServices());
  await openMeasurementStep();
  await pressButton('Continue');
  await pressButton('Back');

  await pressButton('I understand and agree');

  expect(screen.getByText('Where are you starting?')).toBeVisible();
});

it('converts an entered weight when the unit changes', async () => {
  await renderApp(createTestServices());
  await openMeasurementStep();
  await enterText('Current weight', '80');

  await pressControl('radio', 'Pounds');

  expect(screen.getByLabelText('Current weight')).toHaveDisplayValue('176.4');
});

it('takes pounds, feet and inches in a locale with imperial units', async () => {
  const services = createTestServices();
  await renderApp({ ...services, locale: { ...services.locale, usesImperialUnits: true } });
  await openMeasurementStep();

  await enterText('Height, feet', '5');
  await enterText('Height, inches', '5');
  await enterText('Current weight', '180');
  await enterText('Goal weight', '150');
  await pressButton('Continue');
  await acceptRemainingDefaults();

  expect(await loadProfile(services)).toMatchObject({ heightCm: 165.1, startWeightKg: expect.closeTo(81.647) });
});
