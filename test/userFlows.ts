import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from './renderApp';

export async function openMeasurementStep() {
  await pressButton('Set up my plan');
  await pressButton('I understand and agree');
}

export async function submitMeasurements({ height = '165', weight = '80', goal = '62' } = {}) {
  await enterText('Height', height);
  await enterText('Current weight', weight);
  await enterText('Goal weight', goal);
  await pressButton('Continue');
}

export async function acceptRemainingDefaults() {
  for (const label of ['Continue', 'Continue', 'Continue', 'Skip for now', 'Skip for now', 'Start my plan']) {
    await pressButton(label);
  }
}

export async function completeOnboardingScreens() {
  await openMeasurementStep();
  await submitMeasurements();
  await acceptRemainingDefaults();
}

const MAX_REPLACEMENT_COUNT = 20;

/** Presses Another until the priority card has the button buttonName. */
export async function replacePriorityUntil(buttonName: string) {
  for (let count = 0; count < MAX_REPLACEMENT_COUNT && !screen.queryByLabelText(buttonName); count += 1) {
    await pressButton('Another');
  }
}
