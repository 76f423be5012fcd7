import { findWindDownPosition } from './windDownTimeline';

const WIND_DOWN = {
  steps: [{ durationSeconds: 20 }, { durationSeconds: 30, breathing: { inhaleSeconds: 4, exhaleSeconds: 6 } }],
};

it.each([
  [19_999, { stepIndex: 0, breath: null }],
  [20_000, { stepIndex: 1, breath: { phase: 'inhale', remainingMs: 4000 } }],
  [35_000, { stepIndex: 1, breath: { phase: 'exhale', remainingMs: 5000 } }],
])('finds the position at %d ms', (elapsedMs, expected) => {
  expect(findWindDownPosition(WIND_DOWN, elapsedMs)).toMatchObject(expected);
});

it('finds no position after the last step', () => {
  expect(findWindDownPosition(WIND_DOWN, 50_000)).toBeNull();
});
