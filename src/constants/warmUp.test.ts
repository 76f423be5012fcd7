import { WARM_UP_STEPS } from '@/constants/warmUp';

describe('WARM_UP_STEPS', () => {
  it('totals 120 seconds', () => {
    const totalSeconds = WARM_UP_STEPS.reduce((sum, step) => sum + step.durationSeconds, 0);

    expect(totalSeconds).toBe(120);
  });
});
